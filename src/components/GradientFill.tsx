import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

/** Covers its parent with the brand's diagonal gradient. */
export function GradientFill(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0%" y1="0%" x2="115%" y2="115%">
            <Stop offset={0} stopColor={colors.gradientStart} />
            <Stop offset={0.45} stopColor={colors.gradientMiddle} />
            <Stop offset={1} stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
