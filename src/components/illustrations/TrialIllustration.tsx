import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A gift box. */
export function TrialIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Path
            d="M140 52c-6-24-22-34-32-26s-2 26 32 26c34 0 42-18 32-26s-26 2-32 26z"
            fill="none"
            stroke={colors.gold}
            strokeWidth={9}
            strokeLinejoin="round"
          />
          <Rect x={87} y={72} width={106} height={96} rx={14} fill={bodyFill} />
          <Rect x={87} y={80} width={106} height={11} fill={colors.darkBlue} />
          <Rect x={78} y={53} width={124} height={31} rx={10} fill={bodyFill} />
          <Rect x={128} y={53} width={24} height={115} fill={colors.gold} />
          <Rect x={128} y={84} width={24} height={7} fill={colors.darkGold} />
          <Rect x={130} y={42} width={20} height={16} rx={7} fill={colors.darkGold} />
          <Path
            d="M89 63h16M99 104v22"
            stroke={colors.paleBlue}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <IllustrationBadge glyph="clock" gradient="green" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
