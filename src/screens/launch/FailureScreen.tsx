import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorIllustration } from '../../components/illustrations/ErrorIllustration';
import { Screen } from '../../components/Screen';

interface FailureScreenProps {
  failure: 'storageFailed' | 'crashed';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t(`common.launch.${failure}.title`)}
        message={t(`common.launch.${failure}.message`)}
      />
    </Screen>
  );
}
