import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowContent } from '../../components/RowContent';
import type { Capture } from '../../domain/capture/Capture';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../i18n/dateFormat';
import { formatSource } from '../../i18n/offerFormat';

interface CaptureSummaryProps {
  capture: Capture;
  trailing?: ReactNode;
}

export function CaptureSummary({ capture, trailing }: CaptureSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const installedApps = useAppSelector(state => state.device.installedApps);
  return (
    <RowContent
      icon="cellphone-screenshot"
      tone={capture.source === 'A' ? 'accent' : 'violet'}
      title={formatSource(t, capture.source, installedApps)}
      subtitle={formatDateTime(language, capture.createdAt)}
      trailing={trailing}
    />
  );
}
