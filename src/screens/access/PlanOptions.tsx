import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionCard } from '../../components/OptionCard';
import { Pill } from '../../components/Pill';
import { RadioGroup } from '../../components/RadioGroup';
import { Text } from '../../components/Text';
import type { Product, ProductId } from '../../services/BillingService';
import { spacing } from '../../theme';
import { formatPrice, getMonthlyPriceMicros, getSavingPercent } from './planPrices';

interface PlanOptionsProps {
  products: Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanOptions({
  products,
  selectedId,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const { t } = useTranslation();

  function renderOption(product: Product): ReactElement {
    const { productId, priceMicros, currencyCode } = product;
    const { amount, currency } = formatPrice(t, priceMicros, currencyCode);
    const monthlyPrice = formatPrice(t, getMonthlyPriceMicros(product), currencyCode);
    const percent = getSavingPercent(product, products);
    return (
      <OptionCard
        key={productId}
        title={t(`access.plans.${productId}`)}
        subtitle={
          productId === 'monthly'
            ? t('access.plans.renewsMonthly')
            : t('access.plans.monthlyPrice', monthlyPrice)
        }
        isSelected={productId === selectedId}
        isDisabled={isDisabled}
        onPress={() => onSelect(productId)}
        trailing={
          <View style={styles.trailing}>
            <View style={styles.price}>
              <Text variant="figure">{amount}</Text>
              <Text variant="caption" color="secondaryText">
                {currency}
              </Text>
            </View>
            {percent > 0 && <Pill tone="success" label={t('access.plans.saving', { percent })} />}
          </View>
        }
      />
    );
  }

  return (
    <RadioGroup label={t('access.plans.title')} style={styles.options}>
      {products.map(renderOption)}
    </RadioGroup>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.medium },
  trailing: { alignItems: 'flex-end' },
  price: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.extraSmall },
});
