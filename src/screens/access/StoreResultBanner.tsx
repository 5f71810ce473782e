import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RequestFailureBanner } from './RequestFailureBanner';
import type { StoreActions } from './useStoreActions';

/** Tells why the last purchase or restore changed nothing. */
export function StoreResultBanner({ actions }: { actions: StoreActions }): ReactElement | null {
  const { t } = useTranslation();
  if (!actions.lastResult) return null;
  const { request, outcome } = actions.lastResult;
  switch (outcome) {
    case 'submitted':
    case 'subscribed':
      return null;
    case 'unreachable':
    case 'rate_limited':
      return <RequestFailureBanner failure={outcome} />;
    case 'store_error':
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('access.purchase.store_error.title')}
          message={t('access.purchase.store_error.message')}
          action={{ label: t('common.retry'), onPress: () => actions.sendRequest(request) }}
        />
      );
    case 'cancelled':
    case 'nothing_to_restore':
      return (
        <Banner
          tone="neutral"
          icon="information-outline"
          title={t(`access.purchase.${outcome}.title`)}
          message={t(`access.purchase.${outcome}.message`)}
        />
      );
  }
}
