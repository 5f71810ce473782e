import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A board with a bar chart. */
export function EmptyStatisticsIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Path
            d="M116 136l-10 29M164 136l10 29"
            stroke={colors.darkBlue}
            strokeWidth={9}
            strokeLinecap="round"
          />
          <Rect x={74} y={24} width={132} height={118} rx={18} fill={bodyFill} />
          <Rect x={82} y={32} width={116} height={102} rx={11} fill={colors.paper} />
          <Rect x={93} y={43} width={34} height={9} rx={4.5} fill={colors.navy} />
          <Rect x={93} y={58} width={22} height={5} rx={2.5} fill={colors.textLine} />
          <Rect x={93} y={98} width={18} height={25} rx={5} fill={colors.paleBlue} />
          <Rect x={118} y={78} width={18} height={45} rx={5} fill={colors.lightBlue} />
          <Rect x={143} y={88} width={18} height={35} rx={5} fill={colors.lightBlue} />
          <Rect x={168} y={50} width={18} height={73} rx={5} fill={colors.blue} />
          <IllustrationBadge glyph="trend" gradient="green" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
