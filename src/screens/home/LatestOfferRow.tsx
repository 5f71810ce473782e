import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { AddressLine } from '../../components/offer/AddressLine';
import { Amount } from '../../components/offer/Amount';
import { getDisplayedResult, OUTCOME_STYLES } from '../../components/offer/displayedOutcome';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Offer } from '../../domain/offer/Offer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatShortDate, formatTime } from '../../i18n/dateFormat';
import { selectPendingOfferId } from '../../redux/selectors/historySelectors';
import { spacing } from '../../theme';

export function LatestOfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const isPending = useVisibleSelector(state => selectPendingOfferId(state) === offer.id);
  const isToday = useVisibleSelector(state => isSameDay(state.device.time, offer.receivedAt));
  const { outcome, reason } = getDisplayedResult(offer, isPending);
  const time = isToday ? formatTime(offer.receivedAt) : formatShortDate(language, offer.receivedAt);
  const result = reason ? t(`offer.reason.${reason}`) : t(`offer.outcome.${outcome}`);
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
      style={styles.row}
    >
      <IconTile {...OUTCOME_STYLES[outcome]} size="small" />
      <View style={styles.texts}>
        <AddressLine address={offer.pickup} />
        <Text variant="caption" color="secondaryText">{`${time} · ${result}`}</Text>
      </View>
      <Amount
        amount={offer.fare}
        currency={offer.currency}
        variant="figureSmall"
        color={outcome === 'accepted' ? 'success' : 'text'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
});
