import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { iconSizes, sizes, spacing, type ColorName } from '../theme';

interface TabBarItemProps extends Pick<AccessibilityProps, 'aria-selected' | 'aria-valuetext'> {
  role: 'tab' | 'button';
  testID: string;
  label: string;
  color?: ColorName;
  onPress: () => void;
  /** The icon. */
  children: ReactNode;
}

export function TabBarItem({
  label,
  color = 'secondaryText',
  children,
  ...touchableProps
}: TabBarItemProps): ReactElement {
  return (
    <Touchable {...touchableProps} aria-label={label} style={styles.item}>
      <View style={styles.icon}>{children}</View>
      <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: spacing.extraSmall, paddingBottom: spacing.small },
  icon: {
    width: sizes.powerButton,
    height: spacing.medium + iconSizes.large,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
