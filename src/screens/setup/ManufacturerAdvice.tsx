import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import {
  findRestrictiveManufacturer,
  type RestrictiveManufacturer,
} from '../../domain/setup/findRestrictiveManufacturer';
import { useServices } from '../../hooks/useServices';
import { useOpenSystemScreen } from '../../hooks/useOpenSystemScreen';

/** The other manufacturers keep their switch on a screen that no public intent opens. */
const APP_INFO_MANUFACTURERS: readonly RestrictiveManufacturer[] = ['xiaomi', 'oppo', 'samsung'];

export function ManufacturerAdvice(): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  const openSystemScreen = useOpenSystemScreen();
  const manufacturer = findRestrictiveManufacturer(device.getManufacturer());
  if (!manufacturer) return null;

  const appInfoAction = {
    label: t('onboarding.setup.openAppInfo'),
    onPress: () => openSystemScreen('appInfo'),
  };
  return (
    <Banner
      icon="cellphone-cog"
      tone="warning"
      title={t(`onboarding.setup.advice.${manufacturer}.title`)}
      message={t(`onboarding.setup.advice.${manufacturer}.body`)}
      action={APP_INFO_MANUFACTURERS.includes(manufacturer) ? appInfoAction : undefined}
    />
  );
}
