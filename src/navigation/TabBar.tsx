import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { createUseStyles } from '../hooks/createUseStyles';
import { borderWidths, iconSizes, radii, sizes } from '../theme';
import { PowerButton } from './PowerButton';
import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';

const TAB_ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Home: { idle: 'home-outline', selected: 'home' },
  Rules: { idle: 'tune-variant', selected: 'tune-variant' },
  History: { idle: 'history', selected: 'history' },
  Statistics: { idle: 'chart-box-outline', selected: 'chart-box' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderTab(name: keyof TabParamList): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'activeTab' : 'secondaryText';
    return (
      <TabBarItem
        role="tab"
        testID={`tab-${name}`}
        aria-selected={isSelected}
        label={t(`common.tab.${name}`)}
        color={color}
        onPress={() => navigation.navigate(name)}
      >
        {isSelected && <View style={styles.indicator} />}
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']} size="large" color={color} />
      </TabBarItem>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View collapsable={false} role="tablist" style={styles.items}>
        {renderTab('Home')}
        {renderTab('Rules')}
        <PowerButton />
        {renderTab('History')}
        {renderTab('Statistics')}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: borderWidths.regular,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  items: { width: '100%', maxWidth: sizes.maxContentWidth, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    width: iconSizes.medium,
    height: borderWidths.ring,
    borderRadius: radii.full,
    backgroundColor: colors.activeTab,
  },
}));
