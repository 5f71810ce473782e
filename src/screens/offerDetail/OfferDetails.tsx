import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '../../components/GradientCard';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Amount } from '../../components/offer/Amount';
import { getDisplayedResult, OUTCOME_STYLES } from '../../components/offer/displayedOutcome';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { Offer } from '../../domain/offer/Offer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatDateTime } from '../../i18n/dateFormat';
import { formatDistance, formatMinutes, formatSource } from '../../i18n/offerFormat';
import { selectPendingOfferId } from '../../redux/selectors/historySelectors';
import { spacing } from '../../theme';
import { ResultBanner } from './ResultBanner';
import { RouteCard } from './RouteCard';

export function OfferDetails({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const installedApps = useAppSelector(state => state.device.installedApps);
  const isPending = useVisibleSelector(state => selectPendingOfferId(state) === offer.id);
  const result = getDisplayedResult(offer, isPending);
  const { pickupMin, distanceKm, tapLatencyMs } = offer;
  const fields = [
    {
      name: 'pickupTime',
      icon: 'clock-outline',
      value: pickupMin === null ? null : formatMinutes(t, pickupMin),
    },
    {
      name: 'distance',
      icon: 'map-marker-distance',
      value: distanceKm === null ? null : formatDistance(t, distanceKm),
    },
    { name: 'source', icon: 'cellphone', value: formatSource(t, offer.source, installedApps) },
    {
      name: 'receivedAt',
      icon: 'calendar-outline',
      value: formatDateTime(language, offer.receivedAt),
    },
  ] as const;

  return (
    <>
      <GradientCard>
        <View style={styles.summary}>
          <View accessible style={styles.fare}>
            <Text variant="bodySmall" color="onPrimary">
              {t('history.detail.fare')}
            </Text>
            <Amount
              amount={offer.fare}
              currency={offer.currency}
              variant="display"
              color="onPrimary"
            />
          </View>
          <View style={styles.outcome}>
            <IconTile icon={OUTCOME_STYLES[result.outcome].icon} tone="onGradient" />
            <Text variant="label" color="onPrimary">
              {t(`offer.outcome.${result.outcome}`)}
            </Text>
          </View>
        </View>
        {tapLatencyMs !== null && (
          <View style={styles.latency}>
            <Icon name="lightning-bolt" size="small" color="onPrimary" />
            <Text variant="bodySmall" color="onPrimary" style={styles.latencyText}>
              {t('history.detail.tapLatency', { latencyMs: Math.round(tapLatencyMs) })}
            </Text>
          </View>
        )}
      </GradientCard>
      <ResultBanner {...result} />
      <RouteCard offer={offer} />
      <RowGroup>
        {fields.map(({ name, icon, value }) => (
          <ListRow
            key={name}
            isCompact
            icon={icon}
            title={t(`history.detail.${name}`)}
            value={value ?? t('offer.notShown')}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  fare: { flex: 1 },
  outcome: { alignItems: 'center', gap: spacing.extraSmall },
  latency: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    marginTop: -spacing.small,
  },
  latencyText: { flexShrink: 1 },
});
