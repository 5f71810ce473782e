import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import type { IllustrationColors } from '../../theme/illustrationColors';
import { GradientDefinition } from './GradientDefinition';
import { useIllustrationColors } from './useIllustrationColors';
import { Rect } from './Rect';

const CANVAS_WIDTH = 280;
const CANVAS_HEIGHT = 180;
const DEFAULT_HEIGHT = 160;

export interface IllustrationProps {
  height?: number;
}

interface IllustrationBackdropProps extends IllustrationProps {
  /** Draws on the 280 × 180 canvas. `bodyFill` is the blue gradient of the main object. */
  children: (colors: IllustrationColors, bodyFill: string) => ReactNode;
}

/** A decorative canvas with a skyline, which screen readers skip. */
export function IllustrationBackdrop({
  height = DEFAULT_HEIGHT,
  children,
}: IllustrationBackdropProps): ReactElement {
  const colors = useIllustrationColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={(height * CANVAS_WIDTH) / CANVAS_HEIGHT}
        height={height}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        <GradientDefinition id={gradientId} name="blue" />
        <Circle cx={140} cy={90} r={86} fill={colors.backdrop} />
        <Rect x={4} y={102} width={40} height={66} rx={6} fill={colors.backdrop} />
        <Rect x={26} y={70} width={36} height={98} rx={6} fill={colors.backdrop} />
        <Rect x={218} y={84} width={38} height={84} rx={6} fill={colors.backdrop} />
        <Rect x={238} y={114} width={38} height={54} rx={6} fill={colors.backdrop} />
        <Ellipse cx={140} cy={170} rx={74} ry={6} fill={colors.shadow} />
        <Circle cx={62} cy={38} r={5} fill={colors.lightBlue} />
        <Path
          d="M222 28l3.2 8.8 8.8 3.2-8.8 3.2-3.2 8.8-3.2-8.8-8.8-3.2 8.8-3.2z"
          fill={colors.gold}
        />
        {children(colors, `url(#${gradientId})`)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
