import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import type { NotificationTarget } from '../services/NotificationService';
import type { RootStackParamList } from './routes';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

function openTarget(navigation: RootNavigation, target: NotificationTarget): void {
  switch (target.screen) {
    case 'home':
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      break;
    case 'access':
      navigation.navigate('Access', undefined, { pop: true });
      break;
    case 'capture':
      navigation.navigate('Capture', undefined, { pop: true });
      break;
    case 'offer':
      navigation.navigate('OfferDetail', { offerId: target.offerId }, { pop: true });
      break;
  }
}

/** Opens the screen of a tapped notification. Only Capture is reachable during onboarding. */
export function useNotificationNavigation(navigation: RootNavigation, isReady: boolean): void {
  const store = useAppStore();
  const { notifications } = useServices();
  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.onOpen(target => {
      const { onboardingCompleted } = store.getState().settings;
      if (onboardingCompleted || target.screen === 'capture') openTarget(navigation, target);
    });
  }, [isReady, navigation, notifications, store]);
}
