import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { clearHistory } from '../../redux/historyThunks';

export function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'clearing' | 'failed'>('idle');

  async function confirmClearing(): Promise<void> {
    setPhase('clearing');
    try {
      await dispatch(clearHistory());
      setPhase('idle');
      device.triggerHaptic('success');
      showToast('success', t('settings.clearHistory.cleared'));
    } catch {
      setPhase('failed');
      device.triggerHaptic('error');
      showToast('error', t('settings.clearHistory.failed'));
    }
  }

  return (
    <>
      <ListRow
        isCompact
        isDestructive
        icon="trash-can-outline"
        title={t('settings.clearHistory.title')}
        subtitle={phase === 'failed' ? t('settings.clearHistory.retryHint') : undefined}
        trailing={phase === 'clearing' && <ActivityIndicator color={colors.danger} />}
        onPress={phase === 'clearing' ? undefined : () => setPhase('confirming')}
      />
      <ConfirmationDialog
        isVisible={phase === 'confirming'}
        isDestructive
        icon="trash-can-outline"
        title={t('settings.clearHistory.question')}
        message={t('settings.clearHistory.message')}
        confirmLabel={t('settings.clearHistory.confirm')}
        onConfirm={() => void confirmClearing()}
        onCancel={() => setPhase('idle')}
      />
    </>
  );
}
