import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Currency } from '../../domain/money';
import { formatAmount } from '../../i18n/offerFormat';
import { spacing, type ColorName } from '../../theme';
import { Text } from '../Text';

interface AmountProps {
  /** `null` if the offer showed no fare. */
  amount: number | null;
  currency: Currency;
  variant: 'display' | 'figure' | 'figureSmall';
  color: ColorName;
}

/** A figure followed by its smaller currency. */
export function Amount({ amount, currency, variant, color }: AmountProps): ReactElement {
  const { t } = useTranslation();
  const isDisplay = variant === 'display';
  const unitColor = color === 'text' ? 'secondaryText' : color;
  if (amount === null) {
    return (
      <Text variant={isDisplay ? 'title' : 'bodySmall'} color={unitColor}>
        {t('offer.notShown')}
      </Text>
    );
  }
  return (
    <View style={[styles.row, isDisplay && styles.displayRow]}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit={isDisplay}
        style={styles.figure}
      >
        {formatAmount(amount, currency)}
      </Text>
      <Text variant={isDisplay ? 'bodyStrong' : 'captionStrong'} color={unitColor}>
        {t(`offer.currency.${currency}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.extraSmall },
  displayRow: { gap: spacing.small },
  figure: { flexShrink: 1 },
});
