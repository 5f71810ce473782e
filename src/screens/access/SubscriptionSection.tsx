import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Access } from '../../domain/licence/getAccess';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectPurchaseStatus } from '../../redux/purchaseSlice';
import { syncPurchases } from '../../redux/purchaseThunks';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PlanPicker } from './PlanPicker';
import { RecheckButton } from './RecheckButton';
import { StoreResultBanner } from './StoreResultBanner';
import type { StoreActions } from './useStoreActions';
import { useSupportAction } from './useSupportAction';

interface SubscriptionSectionProps {
  access: Access;
  isTrialFirst: boolean;
  actions: StoreActions;
}

/** Shows the plans only while there is no subscription or payment, so that nobody pays twice. */
export function SubscriptionSection({
  access,
  isTrialFirst,
  actions,
}: SubscriptionSectionProps): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectPurchaseStatus);
  const hasAcceptedPurchase = useAppSelector(state => state.licence.acceptedPurchaseToken !== null);
  const supportAction = useSupportAction();

  // The licence names only the grant that ends last, so a long key hides this phone's subscription.
  const isHiddenByKey = access.kind === 'key' && status === 'owned' && hasAcceptedPurchase;
  if (access.isGranted && (access.kind === 'subscription' || isHiddenByKey)) {
    return <ManageSubscriptionRow />;
  }

  if (status === 'pending' || status === 'confirming') {
    return (
      <Banner
        tone={status === 'pending' ? 'warning' : 'accent'}
        icon={status === 'pending' ? 'credit-card-clock-outline' : 'credit-card-sync-outline'}
        title={t(`access.purchase.${status}.title`)}
        message={t(`access.purchase.${status}.message`)}
      >
        <RecheckButton runCheck={syncPurchases} selectStatus={selectPurchaseStatus} />
      </Banner>
    );
  }

  if (status === 'owned') {
    const isRestoring = actions.runningType === 'restore';
    return (
      <>
        <Banner
          icon="cellphone-arrow-down"
          title={t('access.purchase.owned.title')}
          message={t('access.purchase.owned.message')}
        >
          <Button
            label={t(isRestoring ? 'access.purchase.restoring' : 'access.purchase.restore')}
            isLoading={isRestoring}
            onPress={() => actions.sendRequest({ type: 'restore' })}
          />
        </Banner>
        <StoreResultBanner actions={actions} />
        <ManageSubscriptionRow />
      </>
    );
  }

  return (
    <>
      {status === 'refused' && (
        <Banner
          tone="danger"
          icon="credit-card-remove-outline"
          title={t('access.purchase.refused.title')}
          message={t('access.purchase.refused.message')}
          action={supportAction}
        />
      )}
      <View>
        <SectionTitle
          title={t(isTrialFirst ? 'access.plans.titleAfterTrial' : 'access.plans.title')}
        />
        {access.remainingMs > 0 && access.isGranted && (
          <Text variant="caption" color="secondaryText">
            {t('access.plans.startsToday')}
          </Text>
        )}
      </View>
      <PlanPicker actions={actions} />
    </>
  );
}
