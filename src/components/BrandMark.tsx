import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { sizes } from '../theme';
import { GradientFill } from './GradientFill';

/** The same outline as Android's launcher and notification icons. */
const PIN_PATH =
  'M12,1.5 C7.3,1.5 3.5,5.2 3.5,9.9 C3.5,15.6 9.3,20.6 12,22.5 C14.7,20.6 20.5,15.6 20.5,9.9 ' +
  'C20.5,5.2 16.7,1.5 12,1.5 Z M7.5,11 A1.1,1.1 0 0 1 9.06,9.44 L10.9,11.28 L14.94,7.24 ' +
  'A1.1,1.1 0 0 1 16.5,8.8 L11.68,13.62 A1.1,1.1 0 0 1 10.12,13.62 Z';

export function BrandMark({ size = sizes.touchTarget }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <GradientFill />
      <View>
        <Svg width={size} height={size} viewBox="-4 -4 32 32">
          <Path d={PIN_PATH} fill={colors.onPrimary} fillRule="evenodd" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden' } });
