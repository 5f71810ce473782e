import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A shield with a padlock. */
export function DisclosureIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Path
            d="M135 10q5-2 10 0l50 19q8 3 8 12v42q0 56-58 83-5 2-10 0-58-27-58-83V41q0-9 8-12z"
            fill={bodyFill}
          />
          <Path
            d="M140 22l50 19v42q0 46-50 70-50-24-50-70V41z"
            fill="none"
            stroke={colors.lightBlue}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          <Path
            d="M125 76V64a15 15 0 0 1 30 0v12"
            fill="none"
            stroke={colors.paleBlue}
            strokeWidth={8}
          />
          <Rect x={113} y={72} width={54} height={44} rx={10} fill={colors.paper} />
          <Circle cx={140} cy={90} r={6.5} fill={colors.navy} />
          <Rect x={137} y={92} width={6} height={13} rx={3} fill={colors.navy} />
          <IllustrationBadge glyph="check" gradient="green" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
