import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { retryStorage } from '../../redux/storageSlice';
import { Banner } from '../Banner';

export function PartialHistoryBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Banner
      tone="warning"
      icon="database-alert-outline"
      message={t('history.unreadablePages')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(retryStorage()) }}
    />
  );
}
