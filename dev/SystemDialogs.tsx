import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';

import type { FakePhone } from '../test/fakes/FakePhone';
import { SAMPLE_DIRECTORIES, TEST_LOGINS } from './createSamplePhone';

interface Question {
  title: string;
  options: string[];
  resolve: (option: string | null) => void;
}

/** Stands in for Google's consent page and Android's directory picker. */
export function SystemDialogs({ phone }: { phone: FakePhone }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);

  useEffect(() => {
    connectDialogs(phone, (title, options) =>
      new Promise<string | null>((resolve) => setQuestion({ title, options, resolve })).finally(
        () => setQuestion(null),
      ),
    );
  }, [phone]);

  if (!question) return null;
  return (
    <div style={styles.scrim}>
      <section style={styles.sheet}>
        <h2>{question.title}</h2>
        {[...question.options, null].map((option) => (
          <button key={option} style={styles.option} onClick={() => question.resolve(option)}>
            {option ?? 'Close'}
          </button>
        ))}
      </section>
    </div>
  );
}

function connectDialogs(
  phone: FakePhone,
  ask: (title: string, options: string[]) => Promise<string | null>,
): void {
  phone.fileSystem.pickPath = () => ask('Pick a sample folder', SAMPLE_DIRECTORIES);
  phone.promptConsent = async (_clientId, scope) => {
    const email = await ask('Choose a test login', TEST_LOGINS);
    return email === null ? { type: 'cancelled' } : phone.drive.oauth.grantConsent(email, scope);
  };
}

const styles: Record<string, CSSProperties> = {
  scrim: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    display: 'flex',
    alignItems: 'flex-end',
    background: '#0008',
  },
  sheet: {
    flex: 1,
    display: 'grid',
    gap: 8,
    padding: '8px 24px 24px',
    background: '#fff',
    color: '#111',
  },
  option: { padding: 14, font: 'inherit', textAlign: 'left', cursor: 'pointer' },
};
