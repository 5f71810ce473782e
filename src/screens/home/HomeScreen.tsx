import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGuard } from '../../components/offer/HistoryGuard';
import { SummaryCard } from '../../components/offer/SummaryCard';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { COUNTRIES } from '../../domain/country';
import { useAppSelector } from '../../hooks/useAppSelector';
import { HomeHeader } from './HomeHeader';
import { LatestOffers } from './LatestOffers';
import { MasterSwitch } from './MasterSwitch';
import { RuleSummary } from './RuleSummary';
import { SourceSwitch } from './SourceSwitch';
import { StatusBanner } from './StatusBanner';
import { Warnings } from './Warnings';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const country = useAppSelector(state => state.settings.country);
  return (
    <Screen>
      <HomeHeader />
      <StatusBanner />
      <Warnings />
      <SummaryCard title={t('home.todayFares')} period="today" />
      <RowGroup>
        <MasterSwitch />
        {COUNTRIES[country].sources.map(source => (
          <SourceSwitch key={source} source={source} />
        ))}
      </RowGroup>
      <RuleSummary />
      <HistoryGuard>
        <LatestOffers />
      </HistoryGuard>
    </Screen>
  );
}
