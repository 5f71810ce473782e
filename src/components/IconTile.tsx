import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type TileIcon = IconName | { letter: string };

interface IconTileProps {
  icon: TileIcon;
  tone?: Tone | 'onGradient';
  /** `large` is a circle. */
  size?: 'small' | 'medium' | 'large';
}

export function IconTile({ icon, tone = 'neutral', size = 'medium' }: IconTileProps): ReactElement {
  const { colors, tints } = useTheme();
  const color = tone === 'onGradient' ? 'onPrimary' : tone;
  const backgroundColor = tone === 'onGradient' ? colors.onGradientFill : tints[tone];
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor }]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} color={color} size={size === 'large' ? 'large' : 'medium'} />
      ) : (
        <Text variant="figureSmall" color={color} allowFontScaling={false}>
          {icon.letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: radii.small },
  medium: { width: 40, height: 40, borderRadius: radii.control },
  large: { width: 48, height: 48, borderRadius: radii.full },
});
