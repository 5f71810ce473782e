import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { ProductId } from '../../services/BillingService';
import { PlanOptions } from './PlanOptions';
import { getMonthlyPriceMicros } from './planPrices';
import { PlanSkeleton } from './PlanSkeleton';
import { RenewalTerms } from './RenewalTerms';
import { StoreResultBanner } from './StoreResultBanner';
import { useProducts } from './useProducts';
import type { StoreActions } from './useStoreActions';

/** The store's plans, best value first, with Subscribe and Restore. */
export function PlanPicker({ actions }: { actions: StoreActions }): ReactElement {
  const { t } = useTranslation();
  const { result, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);

  if (result?.status === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        icon="store-off-outline"
        title={t('access.plans.unavailable.title')}
        message={t('access.plans.unavailable.message')}
      />
    );
  }

  const products = result?.status === 'success' ? [...result.products] : [];
  products.sort((left, right) => getMonthlyPriceMicros(left) - getMonthlyPriceMicros(right));
  const productId = selectedId ?? products[0]?.productId;
  const isPurchasing = actions.runningType === 'purchase';

  return (
    <>
      {result === null && <PlanSkeleton />}
      {result?.status === 'error' && (
        <Banner
          tone="warning"
          icon="tag-off-outline"
          title={t('access.plans.error.title')}
          message={t('access.plans.error.message')}
          action={{ label: t('common.retry'), onPress: reloadProducts }}
        />
      )}
      {productId && (
        <PlanOptions
          products={products}
          selectedId={productId}
          isDisabled={isPurchasing}
          onSelect={setSelectedId}
        />
      )}
      <StoreResultBanner actions={actions} />
      {productId && (
        <Button
          label={t(isPurchasing ? 'access.plans.purchasing' : 'access.plans.subscribe')}
          isLoading={isPurchasing}
          isDisabled={actions.runningType === 'restore'}
          onPress={() => actions.sendRequest({ type: 'purchase', productId })}
        />
      )}
      <RenewalTerms actions={actions} />
    </>
  );
}
