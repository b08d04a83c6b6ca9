import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type RootStackParams = {
  Welcome: undefined;
  Home: undefined;
  FolderDetail: { sourceId: string };
  RunProgress: undefined;
  Settings: undefined;
  Diagnostics: { runId: string } | undefined;
};

export function useAppNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
