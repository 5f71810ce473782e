import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SplashScreen } from '../screens/launch/SplashScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={SplashScreen} />
      <Tab.Screen name="Rules" component={SplashScreen} />
    </Tab.Navigator>
  );
}
