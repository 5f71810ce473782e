import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { retryStorage } from '../../redux/storageSlice';
import { EmptyState } from '../EmptyState';
import { ErrorIllustration } from '../illustrations/ErrorIllustration';
import { LoadingIndicator } from '../LoadingIndicator';

/** Renders `children` once history has loaded, so that a slow or failed read never looks empty. */
export function HistoryGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(state => state.storage.loadStates.history);
  if (loadState === 'loaded') return children;
  if (loadState === 'loading') return <LoadingIndicator />;
  return (
    <EmptyState
      illustration={<ErrorIllustration />}
      title={t('history.loadFailed.title')}
      message={t('history.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: () => void dispatch(retryStorage()) }}
    />
  );
}
