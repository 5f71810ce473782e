import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A car under confetti. */
export function SuccessIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Path d="M140 14v14" stroke={colors.gold} strokeWidth={6} strokeLinecap="round" />
          <Path d="M108 21l7 11" stroke={colors.green} strokeWidth={6} strokeLinecap="round" />
          <Path d="M172 21l-7 11" stroke={colors.red} strokeWidth={6} strokeLinecap="round" />
          <Rect x={82} y={136} width={26} height={33} rx={9} fill={colors.darkBlue} />
          <Rect x={172} y={136} width={26} height={33} rx={9} fill={colors.darkBlue} />
          <Rect x={66} y={80} width={148} height={13} rx={6.5} fill={colors.blue} />
          <Path
            d="M86 90l11-31q5-13 19-13h48q14 0 19 13l11 31q12 7 12 22v26q0 12-12 12H86q-12 0-12-12v-26q0-15 12-22z"
            fill={bodyFill}
          />
          <Path
            d="M107 63q2-7 10-7h46q8 0 10 7l8 22q1 4-3 4h-76q-4 0-3-4z"
            fill={colors.paleBlue}
          />
          <Path
            d="M128 64l-11 17M139 64l-5 8"
            stroke={colors.paper}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Circle cx={100} cy={113} r={10} fill={colors.paper} />
          <Circle cx={180} cy={113} r={10} fill={colors.paper} />
          <Rect x={120} y={107} width={40} height={13} rx={6.5} fill={colors.navy} />
          <Rect x={124} y={130} width={32} height={10} rx={3} fill={colors.paleBlue} />
          <G transform="translate(26 2)">
            <IllustrationBadge glyph="check" gradient="green" />
          </G>
        </>
      )}
    </IllustrationBackdrop>
  );
}
