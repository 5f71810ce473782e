import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { EmptyHistoryIllustration } from '../../components/illustrations/EmptyHistoryIllustration';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectHistoryPages, type OutcomeFilter } from '../../redux/selectors/historySelectors';

interface EmptyHistoryProps {
  filter: OutcomeFilter;
  onClearFilter: () => void;
}

export function EmptyHistory({ filter, onClearFilter }: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation();
  const hasOffers = useVisibleSelector(state =>
    selectHistoryPages(state).some(page => page.offers.length > 0),
  );
  const illustration = <EmptyHistoryIllustration />;
  if (filter === 'all' || !hasOffers) {
    return (
      <EmptyState
        illustration={illustration}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title={t(`history.noMatch.${filter}`)}
      message={t('history.noMatch.message')}
      action={{ label: t('history.noMatch.action'), onPress: onClearFilter }}
    />
  );
}
