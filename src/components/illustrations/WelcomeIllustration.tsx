import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A phone that shows a route and an offer card. */
export function WelcomeIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Rect x={91} y={6} width={98} height={162} rx={19} fill={bodyFill} />
          <Rect x={97} y={12} width={86} height={150} rx={13} fill={colors.paleBlue} />
          <Path d="M97 44h86M126 12v70M158 12v70" stroke={colors.paper} strokeWidth={5} />
          <Path
            d="M112 66h14V44h36V28"
            fill="none"
            stroke={colors.blue}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          <Circle
            cx={112}
            cy={66}
            r={5.5}
            fill={colors.green}
            stroke={colors.paper}
            strokeWidth={2}
          />
          <Circle
            cx={162}
            cy={28}
            r={5.5}
            fill={colors.red}
            stroke={colors.paper}
            strokeWidth={2}
          />
          <Rect x={101} y={80} width={78} height={78} rx={10} fill={colors.paper} />
          <Rect x={108} y={88} width={38} height={10} rx={5} fill={colors.navy} />
          <Circle cx={111} cy={110} r={3} fill={colors.green} />
          <Circle cx={111} cy={122} r={3} fill={colors.red} />
          <Path
            d="M121 110h44M121 122h33"
            stroke={colors.textLine}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Rect x={107} y={134} width={66} height={17} rx={8.5} fill={colors.blue} />
          <IllustrationBadge glyph="check" gradient="green" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
