import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootStackParamList } from '../navigation/routes';

type AppNavigation = StackNavigationProp<RootStackParamList>;

/** The root stack's actions. They also work from a tab, which passes them to its parent. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
