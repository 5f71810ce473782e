import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGuard } from '../../components/offer/HistoryGuard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleHeader } from '../../components/TitleHeader';
import type { OutcomeFilter } from '../../redux/selectors/historySelectors';
import { EmptyHistory } from './EmptyHistory';
import { OfferList } from './OfferList';

const FILTERS: OutcomeFilter[] = ['all', 'accepted', 'rejected', 'failed'];

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<OutcomeFilter>('all');
  const options = FILTERS.map(value => ({
    value,
    label: value === 'all' ? t('history.filter.all') : t(`offer.outcome.${value}`),
  }));
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TitleHeader title={t('history.title')} subtitle={t('history.subtitle')} />
          <SegmentedControl
            label={t('history.filter.label')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <OfferList
        // Each filter starts at its newest offer.
        key={filter}
        filter={filter}
        emptyState={
          <HistoryGuard>
            <EmptyHistory filter={filter} onClearFilter={() => setFilter('all')} />
          </HistoryGuard>
        }
      />
    </Screen>
  );
}
