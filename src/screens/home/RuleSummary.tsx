import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { formatFareRule, formatPickupLimit } from '../../i18n/ruleFormat';
import { selectCurrency } from '../../redux/selectors/settingsSelectors';
import { spacing } from '../../theme';

/** The rule in force. */
export function RuleSummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const rule = useAppSelector(state => state.rule);
  const currency = useAppSelector(selectCurrency);
  const tiles = [
    {
      icon: 'cash',
      tone: 'success',
      label: t('home.rule.fare'),
      value: formatFareRule(t, rule, currency),
    },
    {
      icon: 'clock-outline',
      tone: 'warning',
      label: t('home.rule.pickup'),
      value: formatPickupLimit(t, rule.maxPickupMin),
    },
  ] as const;
  return (
    <View style={styles.row}>
      {tiles.map(({ icon, tone, label, value }) => (
        <Touchable
          key={icon}
          role="button"
          aria-label={`${label}: ${value}`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Rules' })}
          style={styles.fill}
        >
          <Card style={styles.card}>
            <IconTile icon={icon} tone={tone} size="small" />
            <View style={styles.fill}>
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
              <Text variant={isNarrow ? 'captionStrong' : 'figureSmall'}>{value}</Text>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  fill: { flex: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
