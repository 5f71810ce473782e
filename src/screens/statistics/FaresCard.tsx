import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { FareBucket } from '../../domain/statistics/computeFareBuckets';
import type { Period } from '../../domain/statistics/period';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatDay, formatTime } from '../../i18n/dateFormat';
import { formatMoney } from '../../i18n/offerFormat';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { selectFareBuckets } from '../../redux/selectors/statisticsSelectors';
import { spacing } from '../../theme';
import { FareBars } from './FareBars';
import { TimeAxis } from './TimeAxis';

/** Renders nothing for a period without an accepted fare. */
export function FaresCard({ period }: { period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const currency = useAppSelector(selectCurrency);
  const currentTime = useVisibleSelector(state => state.device.time);
  const buckets = useVisibleSelector(state => selectFareBuckets(state, period));
  const nonEmptyBuckets = buckets.filter(bucket => bucket.totalFare > 0);
  if (nonEmptyBuckets.length === 0) return null;

  const unit = period === 'today' ? 'hour' : 'day';
  const bestBucket = nonEmptyBuckets.reduce((best, bucket) =>
    bucket.totalFare > best.totalFare ? bucket : best,
  );

  function formatBucket({ startTime, totalFare }: FareBucket): { time: string; fare: string } {
    return {
      time: unit === 'hour' ? formatTime(startTime) : formatDay(language, startTime, currentTime),
      fare: formatMoney(t, totalFare, currency),
    };
  }

  const chartLabel = nonEmptyBuckets
    .map(formatBucket)
    .map(({ time, fare }) => `${time}: ${fare}`)
    .join('; ');
  return (
    <Card>
      <View>
        <SectionTitle title={t(`statistics.chart.${unit}.title`)} />
        <Text variant="caption" color="secondaryText">
          {t(`statistics.chart.${unit}.best`, formatBucket(bestBucket))}
        </Text>
      </View>
      <View accessible role="img" aria-label={chartLabel} style={styles.chart}>
        <FareBars buckets={buckets} bestBucket={bestBucket} />
        <TimeAxis buckets={buckets} period={period} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.extraSmall } });
