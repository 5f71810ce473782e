import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestFailure } from '../../api/createLicenceApi';
import { Banner } from '../../components/Banner';

export function RequestFailureBanner({ failure }: { failure: RequestFailure }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={failure === 'unreachable' ? 'cloud-off-outline' : 'timer-sand'}
      title={t(`access.failure.${failure}.title`)}
      message={t(`access.failure.${failure}.message`)}
    />
  );
}
