import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStore } from '../hooks/useAppStore';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';
import { OfferDetailScreen } from '../screens/offerDetail/OfferDetailScreen';
import type { Theme } from '../theme';
import { ACCESS_SCREENS } from './accessScreens';
import type { RootStackParamList } from './routes';
import { selectInitialRouteNames, SETUP_SCREENS } from './setupScreens';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createStackNavigator<RootStackParamList>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
}

export function RootNavigator(): ReactElement {
  const store = useAppStore();
  const theme = useTheme();
  const direction = useDirection();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState(() => ({
    routes: selectInitialRouteNames(store.getState()).map(name => ({ name })),
  }));
  useNotificationNavigation(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      direction={direction}
      theme={createNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
        {[...SETUP_SCREENS, ...ACCESS_SCREENS].map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
