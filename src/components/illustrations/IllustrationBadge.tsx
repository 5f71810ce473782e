import { useId, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { IllustrationGradientName } from '../../theme/illustrationColors';
import { GradientDefinition } from './GradientDefinition';
import { useIllustrationColors } from './useIllustrationColors';

/** Stroked paths, centred on the origin. */
const GLYPHS = {
  check: { path: 'M-12 1l8 8 16-18', strokeWidth: 7 },
  clock: { path: 'M0-15a15 15 0 1 0 0 30 15 15 0 1 0 0-30M0-7v8l6 3', strokeWidth: 4 },
  exclamation: { path: 'M0-13v14M0 13v.1', strokeWidth: 7 },
  search: { path: 'M-3-13a10 10 0 1 0 0 20 10 10 0 1 0 0-20M5 5l8 8', strokeWidth: 5 },
  trend: { path: 'M-14 8l9-9 6 6 12-13M5-9h9v9', strokeWidth: 4.5 },
  unlock: { path: 'M-10-1h20v14h-20zM-6-1v-7a6 6 0 0 1 12-1', strokeWidth: 4.5 },
};

interface IllustrationBadgeProps {
  glyph: keyof typeof GLYPHS;
  gradient: IllustrationGradientName;
}

/** The disc at the lower right corner of an illustration's main object. */
export function IllustrationBadge({ glyph, gradient }: IllustrationBadgeProps): ReactElement {
  const colors = useIllustrationColors();
  const gradientId = useId();
  const { path, strokeWidth } = GLYPHS[glyph];
  return (
    <G transform="translate(194 137)">
      <GradientDefinition id={gradientId} name={gradient} />
      <Circle r={31} fill={colors.badgeRing} />
      <Circle r={27} fill={`url(#${gradientId})`} />
      <Path
        d={path}
        fill="none"
        stroke={colors.paper}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
