import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatMoney } from '../../i18n/offerFormat';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { selectRulePreview } from '../../redux/selectors/statisticsSelectors';
import { radii, sizes } from '../../theme';

/** How many of the last 7 days' offers the rule in force would match. */
export function RulePreview(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const currency = useAppSelector(selectCurrency);
  const isLoaded = useAppSelector(state => state.storage.loadStates.history === 'loaded');
  const { offerCount, matchCount, averageFare } = useVisibleSelector(selectRulePreview);
  if (!isLoaded) return null;
  if (offerCount === 0)
    return <Banner icon="lightbulb-on-outline" message={t('rules.preview.noOffers')} />;
  return (
    <Banner
      icon="lightbulb-on-outline"
      title={t('rules.preview.title', { matchCount, count: offerCount })}
      message={
        averageFare === null
          ? t('rules.preview.noMatch')
          : t('rules.preview.average', { averageFare: formatMoney(t, averageFare, currency) })
      }
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(matchCount / offerCount) * 100}%` }]} />
      </View>
    </Banner>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    height: sizes.progressTrack,
    flexDirection: 'row',
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  bar: { borderRadius: radii.full, backgroundColor: colors.accent },
}));
