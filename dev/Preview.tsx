import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';

import { App } from '@/App';
import type { Startup } from '@/lib/startApplication';

import type { FakePhone } from '../test/fakes/FakePhone';
import { ControlPanel } from './ControlPanel';
import { SystemDialogs } from './SystemDialogs';

const TICK_MS = 50;

/** The app in a phone frame, beside the control panel. */
export function Preview({
  phone,
  initialStartup,
}: {
  phone: FakePhone;
  initialStartup: Startup;
}): ReactNode {
  const [launch, setLaunch] = useState({ startup: initialStartup, count: 0 });
  const [skipTime] = useState(() => createClockDriver(phone));
  useEffect(() => {
    const timer = setInterval(() => skipTime(TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, [skipTime]);

  function restartApp(): void {
    phone.killProcess();
    setLaunch({ startup: phone.openApp(), count: launch.count + 1 });
  }

  return (
    <div style={styles.page}>
      <div style={styles.spacer} />
      <main style={styles.frame}>
        <App key={launch.count} startup={launch.startup} />
        <SystemDialogs phone={phone} />
      </main>
      <ControlPanel phone={phone} skipTime={skipTime} restartApp={restartApp} />
    </div>
  );
}

/** Returns a function that advances the clock. Calls queue up, because advancing is asynchronous. */
function createClockDriver(phone: FakePhone): (durationMs: number) => void {
  let queue = Promise.resolve();
  return (durationMs) => {
    queue = queue.then(() => phone.clock.advance(durationMs));
  };
}

const styles: Record<string, CSSProperties> = {
  page: {
    display: 'flex',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    width: '100%',
    overflow: 'auto',
    background: '#d8dbe2',
    font: '14px Roboto, system-ui, sans-serif',
  },
  spacer: { flex: '1 1 0' },
  frame: {
    position: 'relative',
    display: 'flex',
    width: 'min(412px, 100vw)',
    height: 'min(915px, 96vh)',
    borderRadius: 28,
    overflow: 'hidden',
  },
};
