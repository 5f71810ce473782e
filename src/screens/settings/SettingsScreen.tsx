import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { AppSettings } from './AppSettings';
import { DataSettings } from './DataSettings';
import { HelpSettings } from './HelpSettings';
import { RideSettings } from './RideSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <RideSettings />
      <AppSettings />
      <DataSettings />
      <HelpSettings />
      <Text variant="caption" color="secondaryText" isCentered>
        {t('settings.version', { version: device.getAppVersion() })}
      </Text>
    </Screen>
  );
}
