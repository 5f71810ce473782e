import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RowContent } from '../../components/RowContent';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { CaptureStatus } from '../../redux/captureSlice';
import { InstructionList } from '../setup/InstructionList';

const RESULT_STYLES = {
  saved: { icon: 'check-circle-outline', tone: 'success' },
  save_failed: { icon: 'alert-circle-outline', tone: 'danger' },
  timed_out: { icon: 'timer-off-outline', tone: 'warning' },
} as const;

/** What to do while a capture is armed, and then its result. */
export function CaptureProgress({ status }: { status: CaptureStatus }): ReactElement | null {
  const { t } = useTranslation();
  const areNotificationsEnabled = useAppSelector(state => state.device.areNotificationsEnabled);
  if (status === 'idle') return null;

  const title = t(`capture.status.${status}.title`);
  const body = t(`capture.status.${status}.body`);
  if (status !== 'armed' && status !== 'triggered') {
    return <Banner {...RESULT_STYLES[status]} title={title} message={body} />;
  }
  return (
    <Card isHighlighted collapsable={false} aria-live="polite">
      <RowContent icon="radar" tone="success" title={title} subtitle={body} />
      {status === 'armed' && (
        <InstructionList
          instructions={[
            t('capture.instructions.switchApp'),
            t('capture.instructions.waitForOffer'),
            ...(areNotificationsEnabled ? [t('capture.instructions.captureNow')] : []),
          ]}
        />
      )}
    </Card>
  );
}
