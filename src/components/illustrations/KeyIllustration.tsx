import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A key in front of a card with a four-part code. */
export function KeyIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <G transform="rotate(-8 130 80)">
            <Rect
              x={68}
              y={44}
              width={124}
              height={78}
              rx={12}
              fill={colors.paper}
              stroke={colors.paleBlue}
              strokeWidth={3}
            />
            <Rect x={80} y={56} width={32} height={9} rx={4.5} fill={colors.navy} />
            <Path
              d="M83 78h9M101 78h9M83 90h9M101 90h9"
              stroke={colors.textLine}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </G>
          <G transform="translate(162 56) rotate(36)">
            <Path
              d="M8 78h17q5 0 5 5v5q0 5-5 5H8zM8 101h23q5 0 5 5v5q0 5-5 5H8z"
              fill={colors.darkBlue}
            />
            <Path d="M-12 40a42 42 0 1 1 24 0v76a12 12 0 0 1-24 0z" fill={bodyFill} />
            <Rect x={-18} y={44} width={36} height={11} rx={5.5} fill={colors.gold} />
            <Circle cy={-6} r={16} fill={colors.paper} stroke={colors.darkBlue} strokeWidth={4} />
            <Path d="M-3 67v44" stroke={colors.lightBlue} strokeWidth={4} strokeLinecap="round" />
          </G>
          <IllustrationBadge glyph="unlock" gradient="amber" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
