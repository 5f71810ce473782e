import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WarningBanner } from '../../components/WarningBanner';
import { WriteFailureBanner } from '../../components/WriteFailureBanner';
import { SOURCES } from '../../domain/offer/Offer';
import { isSourceEnabled } from '../../domain/settings/Settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { formatSource } from '../../i18n/offerFormat';
import { selectAccess, selectStatus } from '../../redux/selectors/statusSelectors';

/** The problems that the status does not cover. */
export function Warnings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const accessState = useAppSelector(state => selectAccess(state).state);
  const installedApps = useAppSelector(state => state.device.installedApps);
  const areNotificationsEnabled = useAppSelector(state => state.device.areNotificationsEnabled);
  const isBatteryExempt = useAppSelector(state => state.device.isBatteryExempt);
  const status = useAppSelector(selectStatus);
  const missingSources = SOURCES.filter(
    source =>
      isSourceEnabled(settings, source) && !installedApps.some(app => app.source === source),
  );
  return (
    <>
      <WriteFailureBanner />
      {status !== 'apps_not_installed' &&
        missingSources.map(source => (
          <WarningBanner
            key={source}
            icon="cellphone-remove"
            title={t('status.warning.notInstalled.title', {
              app: formatSource(t, source, installedApps),
            })}
            message={t('status.warning.notInstalled.message')}
            onPress={() => navigation.navigate('Support')}
          />
        ))}
      {status !== 'no_access' && accessState !== 'active' && accessState !== 'none' && (
        <WarningBanner
          icon="clock-alert-outline"
          title={t(`status.warning.${accessState}.title`)}
          message={t(`status.warning.${accessState}.message`)}
          onPress={() => navigation.navigate('Access')}
        />
      )}
      {!areNotificationsEnabled && (
        <WarningBanner
          icon="bell-off-outline"
          title={t('status.warning.notifications.title')}
          message={t('status.warning.notifications.message')}
          onPress={() => navigation.navigate('Setup')}
        />
      )}
      {!isBatteryExempt && (
        <WarningBanner
          icon="battery-alert-variant-outline"
          title={t('status.warning.battery.title')}
          message={t('status.warning.battery.message')}
          onPress={() => navigation.navigate('Setup')}
        />
      )}
    </>
  );
}
