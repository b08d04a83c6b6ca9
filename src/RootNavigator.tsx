import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApplication } from './hooks/useApplication';
import type { RootStackParams } from './hooks/useAppNavigation';
import { useColors } from './hooks/useColors';
import { DiagnosticsScreen } from './screens/DiagnosticsScreen';
import { FolderDetailScreen } from './screens/FolderDetailScreen';
import { HomeScreen } from './screens/HomeScreen';
import { RunProgressScreen } from './screens/RunProgressScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  const { surface } = useColors();
  const isSignedOut = useStore(
    useApplication().storage.account.state,
    (account) => account.state === 'signedOut',
  );

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, title: 'Foldkeep' }}>
        {isSignedOut ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="FolderDetail" component={FolderDetailScreen} />
            <Stack.Screen name="RunProgress" component={RunProgressScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
