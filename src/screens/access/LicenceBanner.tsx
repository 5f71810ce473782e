import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { GRACE_PERIOD_MS, type Access } from '../../domain/licence/getAccess';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDateTime } from '../../i18n/dateFormat';
import { checkLicence } from '../../redux/licenceThunks';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import { RecheckButton } from './RecheckButton';

/** Explains a licence that is past its end or revoked, and renders nothing for any other. */
export function LicenceBanner({ access }: { access: Access }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (access.state) {
    case 'grace': {
      const graceEndTime = Date.parse(access.expiresAt) + GRACE_PERIOD_MS;
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('access.grace.title')}
          message={t('access.grace.message', { time: formatDateTime(language, graceEndTime) })}
        >
          <RecheckButton
            runCheck={checkLicence}
            selectStatus={state => selectAccess(state).state}
          />
        </Banner>
      );
    }
    case 'expired':
      return (
        <Banner
          tone="danger"
          icon="clock-alert-outline"
          title={t(`access.expired.${access.kind}`)}
          message={t('access.expired.message', {
            time: formatDateTime(language, access.expiresAt),
          })}
        />
      );
    case 'revoked':
      return (
        <Banner
          tone="danger"
          icon="cellphone-off"
          title={t('access.revoked.title')}
          message={t('access.revoked.message')}
        />
      );
    default:
      return null;
  }
}
