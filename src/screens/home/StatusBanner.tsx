import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { STATUS_STYLES } from '../../components/statusStyles';
import { COUNTRIES } from '../../domain/country';
import type { Source } from '../../domain/offer/Offer';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenSystemScreen } from '../../hooks/useOpenSystemScreen';
import { useSetRunning } from '../../hooks/useSetRunning';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatSource } from '../../i18n/offerFormat';
import type { RootState } from '../../redux/AppStore';
import { selectStatus, selectUnreadableSource } from '../../redux/selectors/statusSelectors';
import { updateSettings } from '../../redux/settingsSlice';

/** The driver app that a banner names: the unreadable one, else the first that is installed. */
function selectBannerSource(state: RootState): Source {
  const { sources } = COUNTRIES[state.settings.country];
  const installedApp = state.device.installedApps.find(app => sources.includes(app.source));
  return selectUnreadableSource(state) ?? installedApp?.source ?? 'A';
}

/** The problem that stops accepting, with the one action that fixes it. */
export function StatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSystemScreen = useOpenSystemScreen();
  const setRunning = useSetRunning();
  const status = useVisibleSelector(selectStatus);
  const source = useVisibleSelector(selectBannerSource);
  const installedApps = useAppSelector(state => state.device.installedApps);
  if (status === 'running') return null;

  function openAccessibilitySettings(): void {
    // Setup has the help for a driver who returns with the service still off.
    navigation.navigate('Setup');
    openSystemScreen('accessibility');
  }

  const actions: Record<typeof status, () => void> = {
    service_off: openAccessibilitySettings,
    service_not_responding: openAccessibilitySettings,
    paused: () => setRunning(true),
    fare_not_set: () => navigation.navigate('Tabs', { screen: 'Rules' }),
    no_access: () => navigation.navigate('Access'),
    apps_not_installed: () => navigation.navigate('Support'),
    apps_off: () =>
      dispatch(updateSettings({ appAEnabled: source === 'A', appBEnabled: source === 'B' })),
    app_unreadable: () => navigation.navigate('Support'),
  };
  const app = formatSource(t, source, installedApps);
  return (
    <Banner
      {...STATUS_STYLES[status]}
      title={t(`status.banner.${status}.title`, { app })}
      message={t(`status.banner.${status}.message`)}
      action={{ label: t(`status.banner.${status}.action`, { app }), onPress: actions[status] }}
    />
  );
}
