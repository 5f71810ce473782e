import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/showToast';
import type { Capture } from '../../domain/capture/Capture';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../i18n/dateFormat';
import { deleteCapture } from '../../redux/captureSlice';

export function DeleteCaptureButton({ capture }: { capture: Capture }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = formatDateTime(useLanguage(), capture.createdAt);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    dispatch(deleteCapture(capture.id)).then(
      () => showToast('success', t('capture.deletion.deleted')),
      () => showToast('error', t('capture.deletion.failed')),
    );
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('capture.deletion.action', { time })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash-can-outline"
        title={t('capture.deletion.question')}
        message={t('capture.deletion.message')}
        confirmLabel={t('capture.deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
