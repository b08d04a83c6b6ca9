import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './components/ConfirmationHost';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SnackbarHost } from './components/SnackbarHost';
import { ApplicationContext } from './hooks/useApplication';
import { getErrorMessage } from './lib/getErrorMessage';
import type { Application, Startup } from './lib/startApplication';
import { RootNavigator } from './RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';

export function App({ startup }: { startup: Startup }): ReactNode {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      {startup.type === 'ready' ? (
        <ReadyApp application={startup.application} />
      ) : (
        <ErrorScreen
          kind={startup.type}
          onAction={() => void startup.services.permissions.openSettings('appInfo')}
        />
      )}
    </SafeAreaProvider>
  );
}

function ReadyApp({ application }: { application: Application }): ReactNode {
  return (
    <ErrorBoundary
      onError={(error) =>
        application.storage.log.write('error', `Rendering failed: ${getErrorMessage(error)}`)
      }
      renderFallback={(retry) => <ErrorScreen kind="renderError" onAction={retry} />}
    >
      <ApplicationContext value={application}>
        <RootNavigator />
        <ConfirmationHost />
        <SnackbarHost />
      </ApplicationContext>
    </ErrorBoundary>
  );
}
