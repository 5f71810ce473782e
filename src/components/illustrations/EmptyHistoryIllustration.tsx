import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A clipboard with two routes. */
export function EmptyHistoryIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Rect x={82} y={18} width={116} height={150} rx={18} fill={bodyFill} />
          <Rect x={90} y={28} width={100} height={132} rx={11} fill={colors.paper} />
          <Rect x={116} y={10} width={48} height={26} rx={9} fill={colors.darkBlue} />
          <Rect x={130} y={18} width={20} height={6} rx={3} fill={colors.lightBlue} />
          <Rect x={97} y={47} width={86} height={46} rx={9} fill={colors.paleBlue} />
          <Circle cx={110} cy={61} r={4.5} fill={colors.green} />
          <Circle cx={110} cy={79} r={4.5} fill={colors.red} />
          <Path
            d="M124 61h46M124 79h30"
            stroke={colors.blue}
            strokeWidth={6}
            strokeLinecap="round"
          />
          <Circle cx={110} cy={113} r={4.5} fill={colors.textLine} />
          <Circle cx={110} cy={131} r={4.5} fill={colors.textLine} />
          <Path
            d="M124 113h40M124 131h26"
            stroke={colors.textLine}
            strokeWidth={6}
            strokeLinecap="round"
          />
          <IllustrationBadge glyph="clock" gradient="amber" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
