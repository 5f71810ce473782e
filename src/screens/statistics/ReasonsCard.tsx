import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Reason } from '../../domain/offer/Offer';
import type { Statistics } from '../../domain/statistics/computeStatistics';
import { useTheme } from '../../hooks/useTheme';
import { spacing, type ColorName } from '../../theme';
import { ReasonBar } from './ReasonBar';

const REASON_COLORS: Record<Reason, ColorName> = {
  fare_below_min: 'chartBlue',
  fare_out_of_range: 'chartBlue',
  pickup_too_far: 'chartAmber',
  paused: 'chartViolet',
  app_disabled: 'chartGrey',
  no_licence: 'chartGrey',
  parse_error: 'chartRed',
  tap_failed: 'chartRed',
};

/** Each bar is a share of the offers that were not accepted, so together they fill one track. */
export function ReasonsCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { reasonCounts, receivedCount, acceptedCount } = statistics;
  return (
    <Card>
      <SectionTitle title={t('statistics.reasons')} />
      {reasonCounts.map(({ reason, offerCount }) => {
        const label = t(`offer.reason.${reason}`);
        return (
          <View
            key={reason}
            accessible
            aria-label={`${label}: ${offerCount}`}
            style={styles.reason}
          >
            <View style={styles.texts}>
              <Text variant="bodySmall" style={styles.label}>
                {label}
              </Text>
              <Text variant="label">{offerCount}</Text>
            </View>
            <ReasonBar
              value={offerCount}
              maxValue={receivedCount - acceptedCount}
              color={colors[REASON_COLORS[reason]]}
            />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.extraSmall },
  texts: { flexDirection: 'row', gap: spacing.small },
  label: { flex: 1 },
});
