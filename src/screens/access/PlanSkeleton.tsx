import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useTheme } from '../../hooks/useTheme';
import { PRODUCT_IDS } from '../../services/BillingService';
import { iconSizes, radii, sizes, spacing } from '../../theme';

/** Holds the space of the plans and their button while the store's prices load. */
export function PlanSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      {PRODUCT_IDS.map(productId => (
        <Card key={productId} aria-hidden style={styles.card}>
          <View style={[styles.shape, styles.indicator]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.subtitle]} />
          </View>
          <View style={[styles.shape, styles.price]} />
        </Card>
      ))}
      <View accessible style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.secondaryText} />
        <Text variant="subheading" color="secondaryText">
          {t('access.plans.loading')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  shape: { borderRadius: radii.full, backgroundColor: colors.fill },
  indicator: { width: iconSizes.large, height: iconSizes.large },
  lines: { flex: 1, gap: spacing.small, paddingVertical: spacing.extraSmall },
  title: { width: '55%', height: spacing.large },
  subtitle: { width: '75%', height: spacing.medium },
  price: { width: '22%', height: spacing.extraLarge },
  status: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
}));
