import { useTranslation } from 'react-i18next';
import { showToast } from '../components/showToast';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import type { SystemScreen } from '../services/PermissionService';

/** Until the driver has agreed, a request for the accessibility settings opens the disclosure. */
export function useOpenSystemScreen(): (systemScreen: SystemScreen) => void {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  return systemScreen => {
    if (systemScreen === 'accessibility' && !store.getState().settings.disclosureAccepted) {
      navigation.navigate('Disclosure');
      return;
    }
    permissions
      .openSystemScreen(systemScreen)
      .catch(() => showToast('error', t('onboarding.setup.openFailed')));
  };
}
