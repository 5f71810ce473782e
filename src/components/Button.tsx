import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onGradient' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { label: ColorName; background: ColorName | null }> = {
  primary: { label: 'onPrimary', background: 'primary' },
  secondary: { label: 'text', background: 'fill' },
  destructive: { label: 'onPrimary', background: 'destructive' },
  onGradient: { label: 'gradientEnd', background: 'onPrimary' },
  text: { label: 'accent', background: null },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { label: enabledColor, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'secondaryText' : enabledColor;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[isDisabled ? 'fill' : background] } : styles.plain,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text variant="subheading" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  plain: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
