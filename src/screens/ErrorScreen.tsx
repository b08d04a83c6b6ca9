import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';

const CONTENT_BY_KIND = {
  newerFormat: {
    headline: 'Update Foldkeep',
    text: 'Your settings come from a newer version and are untouched. Backups continue once you install it again.',
    actionLabel: 'Open app info',
  },
  storageError: {
    headline: 'Foldkeep can’t read its settings',
    text: 'Backups have stopped. Restart your phone. If that doesn’t help, clear Foldkeep’s storage in App info and set it up again. Your files in Drive are safe.',
    actionLabel: 'Open app info',
  },
  renderError: {
    headline: 'Something went wrong',
    text: 'This screen couldn’t be shown. Your backups aren’t affected.',
    actionLabel: 'Try again',
  },
};

export function ErrorScreen({
  kind,
  onAction,
}: {
  kind: keyof typeof CONTENT_BY_KIND;
  onAction: () => void;
}): ReactNode {
  const { headline, text, actionLabel } = CONTENT_BY_KIND[kind];
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <Hero icon="error-outline" tone="error" headline={headline} lines={[text]} fillsScreen />
    </Screen>
  );
}
