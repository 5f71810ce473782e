import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { EmptyStatisticsIllustration } from '../../components/illustrations/EmptyStatisticsIllustration';
import { Text } from '../../components/Text';
import type { Period } from '../../domain/statistics/period';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { selectStatistics } from '../../redux/selectors/statisticsSelectors';
import { FaresCard } from './FaresCard';
import { ReasonsCard } from './ReasonsCard';

export function PeriodBreakdown({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const statistics = useVisibleSelector(state => selectStatistics(state, period));
  if (statistics.receivedCount === 0) {
    return (
      <EmptyState
        illustration={<EmptyStatisticsIllustration />}
        title={t(`statistics.empty.${period}`)}
        message={t('statistics.empty.message')}
      />
    );
  }
  return (
    <>
      {statistics.reasonCounts.length > 0 && <ReasonsCard statistics={statistics} />}
      <FaresCard period={period} />
      <Text variant="caption" color="secondaryText" isCentered>
        {t(`statistics.note.${currency}`)}
      </Text>
    </>
  );
}
