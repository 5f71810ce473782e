import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { PartialHistoryBanner } from '../../components/offer/PartialHistoryBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatDay } from '../../i18n/dateFormat';
import { formatSource } from '../../i18n/offerFormat';
import {
  selectHistoryDays,
  selectPendingOfferId,
  type OutcomeFilter,
} from '../../redux/selectors/historySelectors';
import { spacing } from '../../theme';
import { DayHeader } from './DayHeader';
import { OfferRow } from './OfferRow';

/** In screen heights. The default of 21 keeps over a hundred rows mounted. */
const RENDER_WINDOW_SIZE = 7;

interface OfferListProps {
  filter: OutcomeFilter;
  emptyState: ReactElement;
}

export function OfferList({ filter, emptyState }: OfferListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const installedApps = useAppSelector(state => state.device.installedApps);
  const hasUnreadablePages = useAppSelector(state => state.history.unreadablePageCount > 0);
  const hasFailedRead = useAppSelector(state => state.storage.loadStates.history === 'failed');
  const days = useVisibleSelector(state => selectHistoryDays(state, filter));
  const pendingOfferId = useVisibleSelector(selectPendingOfferId);
  const todayStartTime = useVisibleSelector(state => startOfDay(state.device.time).getTime());
  const sections = useMemo(
    () => days.map(day => ({ key: String(day.startTime), data: day.offers, day })),
    [days],
  );
  // After a failed read, the list still holds the offers that have arrived since.
  const isPartial = hasUnreadablePages || (hasFailedRead && days.length > 0);
  return (
    <SectionList
      sections={sections}
      keyExtractor={offer => offer.id}
      renderItem={({ item: offer }) => (
        <OfferRow
          offer={offer}
          sourceLabel={formatSource(t, offer.source, installedApps)}
          isPending={offer.id === pendingOfferId}
        />
      )}
      renderSectionHeader={({ section: { day } }) => (
        <DayHeader
          title={formatDay(language, day.startTime, todayStartTime)}
          offerCount={day.offers.length}
          acceptedCount={filter === 'all' ? day.acceptedCount : null}
        />
      )}
      ListHeaderComponent={isPartial ? PartialHistoryBanner : null}
      ListHeaderComponentStyle={styles.banner}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.large, paddingBottom: spacing.huge },
  banner: { paddingTop: spacing.medium },
});
