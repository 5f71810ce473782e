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
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Android fits the font size but not the line height, so a view that is rounded to one pixel
  // below its line height would shrink the font to the minimum size.
  fitted: { paddingBottom: 1, marginBottom: -1 },
});
