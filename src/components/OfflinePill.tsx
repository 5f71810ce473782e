import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useAppSelector';
import { Pill } from './Pill';

/** Renders nothing while the phone is online. */
export function OfflinePill(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useAppSelector(state => state.device.isOnline);
  return isOnline ? null : <Pill tone="warning" icon="wifi-off" label={t('common.offline')} />;
}
