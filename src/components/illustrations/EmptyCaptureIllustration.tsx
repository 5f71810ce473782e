import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A phone with a viewfinder round an offer card. */
export function EmptyCaptureIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Rect x={89} y={8} width={102} height={160} rx={19} fill={bodyFill} />
          <Rect x={95} y={14} width={90} height={148} rx={13} fill={colors.paleBlue} />
          <Rect x={127} y={20} width={26} height={6} rx={3} fill={colors.lightBlue} />
          <Path
            d="M105 60v-8q0-8 8-8h8M159 44h8q8 0 8 8v8M175 106v8q0 8-8 8h-8M121 122h-8q-8 0-8-8v-8"
            fill="none"
            stroke={colors.blue}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Rect x={114} y={54} width={52} height={58} rx={8} fill={colors.paper} />
          <Rect x={121} y={62} width={25} height={8} rx={4} fill={colors.navy} />
          <Path
            d="M123 79h33M123 88h22"
            stroke={colors.textLine}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <Rect x={121} y={96} width={38} height={9} rx={4.5} fill={colors.lightBlue} />
          <IllustrationBadge glyph="search" gradient="amber" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
