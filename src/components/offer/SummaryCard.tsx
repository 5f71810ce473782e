import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Period } from '../../domain/statistics/period';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatAmount, formatMoney } from '../../i18n/offerFormat';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { selectStatistics } from '../../redux/selectors/statisticsSelectors';
import { borderWidths, spacing } from '../../theme';
import { GradientCard } from '../GradientCard';
import { Text } from '../Text';
import { Amount } from './Amount';

const NO_VALUE = '—';

interface SummaryCardProps {
  title: string;
  period: Period;
}

/** Shows dashes until history has loaded, because its figures would be too low. */
export function SummaryCard({ title, period }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const statistics = useVisibleSelector(state => selectStatistics(state, period));
  const currency = useAppSelector(selectCurrency);
  const isLoaded = useAppSelector(state => state.storage.loadStates.history === 'loaded');
  const { totalFare, receivedCount, acceptedCount, averageFare, acceptanceRate } = statistics;
  const figureVariant = isNarrow ? 'figureSmall' : 'figure';
  const total = isLoaded ? formatMoney(t, totalFare, currency) : NO_VALUE;
  const figures = [
    { label: t('statistics.figure.received'), value: String(receivedCount) },
    { label: t('statistics.figure.accepted'), value: String(acceptedCount) },
    {
      label: t('statistics.figure.average'),
      value: averageFare === null ? NO_VALUE : formatAmount(averageFare, currency),
    },
    { label: t('statistics.figure.rate'), value: `${acceptanceRate.toFixed(1)}%` },
  ].map(({ label, value }) => ({ label, value: isLoaded ? value : NO_VALUE }));

  return (
    <GradientCard>
      <View accessible aria-label={`${title}: ${total}`}>
        <Text variant="bodySmall" color="onPrimary">
          {title}
        </Text>
        {isLoaded ? (
          <Amount amount={totalFare} currency={currency} variant="display" color="onPrimary" />
        ) : (
          <Text variant="display" color="onPrimary">
            {NO_VALUE}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.figure, index > 0 && styles.dividedFigure]}
          >
            <Text variant={figureVariant} color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="caption" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  figures: { flexDirection: 'row', marginTop: -spacing.small, marginHorizontal: -spacing.small },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.extraSmall,
  },
  dividedFigure: { borderStartWidth: borderWidths.regular, borderColor: colors.onGradientOutline },
}));
