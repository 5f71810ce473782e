import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useAppSelector } from '../hooks/useAppSelector';
import { retryFailedWrites } from '../redux/storageSlice';
import { WarningBanner } from './WarningBanner';

/** Renders nothing while every write has reached storage. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFailedWrite = useAppSelector(state => state.storage.hasFailedWrite);
  if (!hasFailedWrite) return null;
  return (
    <WarningBanner
      icon="content-save-alert-outline"
      title={t('status.warning.storage.title')}
      message={t('status.warning.storage.message')}
      onPress={() => void dispatch(retryFailedWrites())}
    />
  );
}
