import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useApplication } from '@/hooks/useApplication';
import { SIGN_IN_MESSAGES, useSignIn } from '@/hooks/useSignIn';

const FEATURES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'backup',
    title: 'Straight to your own Drive',
    text: 'Files go from this phone to your Google Drive, and nowhere else.',
  },
  {
    icon: 'schedule',
    title: 'Runs by itself',
    text: 'Pick a time. It waits for Wi-Fi and carries on where it stopped.',
  },
  {
    icon: 'lock',
    title: 'Sees only its own files',
    text: 'Everything else in your Drive stays out of its reach.',
  },
];

export function WelcomeScreen(): ReactNode {
  const { isConfigured } = useApplication().services.authorizer;
  const [message, setMessage] = useState(isConfigured ? null : SIGN_IN_MESSAGES.notConfigured);
  const signIn = useSignIn(setMessage);

  return (
    <Screen
      footer={
        <View style={styles.footer}>
          {message !== null && !signIn.isPending && (
            <Notice
              icon="info-outline"
              tone={message === SIGN_IN_MESSAGES.cancelled ? 'neutral' : 'error'}
              text={message}
            />
          )}
          <Button
            label={signIn.isPending ? 'Signing in…' : 'Sign in'}
            isLoading={signIn.isPending}
            isDisabled={!isConfigured}
            onPress={signIn.run}
          />
          <AppText variant="supporting" color="onSurfaceVariant" isCentered>
            You’ll continue with your Google account.
          </AppText>
        </View>
      }
    >
      <View style={styles.content}>
        <Logo />
        <View accessible role="heading">
          <AppText variant="display" color="primary">
            Welcome to
          </AppText>
          <AppText variant="display" weight="bold">
            Foldkeep
          </AppText>
        </View>
        {FEATURES.map(({ icon, title, text }) => (
          <View key={title} accessible style={styles.feature}>
            <Icon name={icon} size={32} color="primary" />
            <View style={styles.featureText}>
              <AppText weight="medium" color="primary">
                {title}
              </AppText>
              <AppText>{text}</AppText>
            </View>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 28, paddingHorizontal: 8, paddingTop: '18%' },
  feature: { flexDirection: 'row', gap: 20 },
  featureText: { flex: 1 },
  footer: { gap: 12, paddingBottom: 8 },
});
