import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../hooks/createUseStyles';
import { spacing } from '../../theme';

interface DayHeaderProps {
  title: string;
  offerCount: number;
  /** `null` while the list is filtered by outcome. */
  acceptedCount: number | null;
}

export function DayHeader({ title, offerCount, acceptedCount }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offers = t('history.offerCount', { count: offerCount });
  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="subheading">{title}</Text>
      <Text variant="caption" color="secondaryText">
        {acceptedCount === null ? offers : t('history.daySummary', { offers, acceptedCount })}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    paddingTop: spacing.medium,
    paddingBottom: spacing.extraSmall,
    backgroundColor: colors.page,
  },
}));
