import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { EmptyHistoryIllustration } from '../../components/illustrations/EmptyHistoryIllustration';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectLatestOffers } from '../../redux/selectors/historySelectors';
import { spacing } from '../../theme';
import { LatestOfferRow } from './LatestOfferRow';

const LATEST_OFFER_COUNT = 3;
const ILLUSTRATION_HEIGHT = 96;

export function LatestOffers(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offers = useVisibleSelector(state => selectLatestOffers(state, LATEST_OFFER_COUNT));
  if (offers.length === 0) {
    return (
      <EmptyState
        illustration={<EmptyHistoryIllustration height={ILLUSTRATION_HEIGHT} />}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('home.latestOffers')}
        action={{
          label: t('home.seeAll'),
          onPress: () => navigation.navigate('Tabs', { screen: 'History' }),
        }}
      />
      <RowGroup variant="plain">
        {offers.map(offer => (
          <LatestOfferRow key={offer.id} offer={offer} />
        ))}
      </RowGroup>
    </View>
  );
}

// The touch target of the title's action already supplies the gap above.
const styles = StyleSheet.create({ section: { marginTop: -spacing.small } });
