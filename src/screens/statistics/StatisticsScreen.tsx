import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGuard } from '../../components/offer/HistoryGuard';
import { PartialHistoryBanner } from '../../components/offer/PartialHistoryBanner';
import { SummaryCard } from '../../components/offer/SummaryCard';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleHeader } from '../../components/TitleHeader';
import type { Period } from '../../domain/statistics/period';
import { useAppSelector } from '../../hooks/useAppSelector';
import { PeriodBreakdown } from './PeriodBreakdown';

const PERIODS: Period[] = ['today', 'last7Days', 'last30Days'];

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('today');
  const hasUnreadablePages = useAppSelector(state => state.history.unreadablePageCount > 0);
  return (
    <Screen>
      <TitleHeader title={t('statistics.title')} subtitle={t('statistics.subtitle')} />
      <SegmentedControl
        label={t('statistics.period.label')}
        options={PERIODS.map(value => ({ value, label: t(`statistics.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {hasUnreadablePages && <PartialHistoryBanner />}
      <SummaryCard title={t('statistics.totalFares')} period={period} />
      <HistoryGuard>
        <PeriodBreakdown period={period} />
      </HistoryGuard>
    </Screen>
  );
}
