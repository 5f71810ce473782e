import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/showToast';
import { useServices } from '../../hooks/useServices';

const STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  function openStore(): void {
    device
      .openUrl(STORE_SUBSCRIPTIONS_URL)
      .catch(() => showToast('error', t('access.purchase.manageFailed')));
  }

  return (
    <RowGroup>
      <ListRow
        icon="credit-card-outline"
        tone="violet"
        title={t('access.purchase.manage')}
        subtitle={t('access.purchase.manageHint')}
        trailing={<Icon name="open-in-new" color="secondaryText" />}
        onPress={openStore}
      />
    </RowGroup>
  );
}
