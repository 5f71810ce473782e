import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { AddressLine } from '../../components/offer/AddressLine';
import { Amount } from '../../components/offer/Amount';
import { getDisplayedResult, OUTCOME_STYLES } from '../../components/offer/displayedOutcome';
import { ROUTE_STOPS, RouteMarker } from '../../components/offer/RouteMarker';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Offer } from '../../domain/offer/Offer';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatTime } from '../../i18n/dateFormat';
import { formatTimeAndDistance } from '../../i18n/offerFormat';
import { borderWidths, spacing } from '../../theme';

interface OfferRowProps {
  offer: Offer;
  sourceLabel: string;
  isPending: boolean;
}

/** Memoised and not subscribed to the store, so that a new offer renders only its own row. */
export const OfferRow = memo(function OfferRow({
  offer,
  sourceLabel,
  isPending,
}: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { outcome, reason } = getDisplayedResult(offer, isPending);
  return (
    <Touchable
      role="button"
      testID="offer-row"
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.fill}>
          {t('history.timeAndSource', { time: formatTime(offer.receivedAt), source: sourceLabel })}
        </Text>
        <Pill {...OUTCOME_STYLES[outcome]} label={t(`offer.outcome.${outcome}`)} />
      </View>
      <View style={styles.line}>
        <View style={styles.route}>
          {ROUTE_STOPS.map(stop => (
            <View key={stop} style={styles.line}>
              <RouteMarker stop={stop} size="small" />
              <AddressLine address={offer[stop]} />
            </View>
          ))}
        </View>
        <Amount
          amount={offer.fare}
          currency={offer.currency}
          variant="figure"
          color={outcome === 'accepted' ? 'success' : 'text'}
        />
      </View>
      <View style={styles.footer}>
        <View style={styles.line}>
          <Icon name="clock-outline" size="small" color="secondaryText" />
          <Text variant="caption" color="secondaryText">
            {formatTimeAndDistance(t, offer) || t('offer.notShown')}
          </Text>
        </View>
        {reason && (
          <Text variant="captionStrong" color="warning">
            {t(`offer.reason.${reason}`)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    gap: spacing.extraSmall,
    paddingVertical: spacing.medium,
    borderBottomWidth: borderWidths.regular,
    borderBottomColor: colors.outline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  route: { flex: 1, gap: spacing.tiny },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  fill: { flex: 1 },
}));
