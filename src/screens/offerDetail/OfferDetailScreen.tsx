import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { EmptyHistoryIllustration } from '../../components/illustrations/EmptyHistoryIllustration';
import { HistoryGuard } from '../../components/offer/HistoryGuard';
import { Screen } from '../../components/Screen';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import type { RootStackParamList } from '../../navigation/routes';
import { selectOffer } from '../../redux/selectors/historySelectors';
import { OfferDetails } from './OfferDetails';

export function OfferDetailScreen({
  route,
}: StackScreenProps<RootStackParamList, 'OfferDetail'>): ReactElement {
  const { t } = useTranslation();
  const offer = useVisibleSelector(state => selectOffer(state, route.params.offerId));
  return (
    <Screen header={<BackHeader title={t('history.detail.title')} />}>
      {offer ? (
        <OfferDetails offer={offer} />
      ) : (
        <HistoryGuard>
          <EmptyState
            illustration={<EmptyHistoryIllustration />}
            title={t('history.detail.missing.title')}
            message={t('history.detail.missing.message')}
          />
        </HistoryGuard>
      )}
    </Screen>
  );
}
