import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';
import { typography, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const writingDirection = useDirection();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], writingDirection },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
