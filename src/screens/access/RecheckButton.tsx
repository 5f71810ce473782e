import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/showToast';
import { useAppStore } from '../../hooks/useAppStore';
import type { AppThunk, RootState } from '../../redux/AppStore';

interface RecheckButtonProps {
  runCheck: () => AppThunk<Promise<unknown>>;
  /** A toast reports a check that leaves this value unchanged. */
  selectStatus: (state: RootState) => string;
}

export function RecheckButton({ runCheck, selectStatus }: RecheckButtonProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const [isChecking, setIsChecking] = useState(false);

  async function recheckStatus(): Promise<void> {
    const previousStatus = selectStatus(store.getState());
    setIsChecking(true);
    await store.dispatch(runCheck());
    setIsChecking(false);
    if (selectStatus(store.getState()) === previousStatus) showToast('info', t('access.unchanged'));
  }

  return (
    <Button
      label={t(isChecking ? 'access.action.checking' : 'access.action.checkAgain')}
      icon="refresh"
      isLoading={isChecking}
      onPress={() => void recheckStatus()}
    />
  );
}
