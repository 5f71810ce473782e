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
import { AccessScreen } from '../screens/access/AccessScreen';
import { CaptureDetailScreen } from '../screens/capture/CaptureDetailScreen';
import { CaptureScreen } from '../screens/capture/CaptureScreen';
import { DisclosureScreen } from '../screens/disclosure/DisclosureScreen';
import { KeyEntryScreen } from '../screens/keyEntry/KeyEntryScreen';
import { OfferDetailScreen } from '../screens/offerDetail/OfferDetailScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { SupportScreen } from '../screens/support/SupportScreen';
import { TrialScreen } from '../screens/trial/TrialScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { Theme } from '../theme';
import type { RootStackParamList } from './routes';
import { selectInitialRouteNames } from './selectInitialRouteNames';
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
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Disclosure" component={DisclosureScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="Access" component={AccessScreen} />
        <Stack.Screen name="Trial" component={TrialScreen} />
        <Stack.Screen name="KeyEntry" component={KeyEntryScreen} />
        <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="CaptureDetail" component={CaptureDetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
