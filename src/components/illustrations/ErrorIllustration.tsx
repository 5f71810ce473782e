import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { IllustrationBackdrop, type IllustrationProps } from './IllustrationBackdrop';
import { IllustrationBadge } from './IllustrationBadge';
import { Rect } from './Rect';

/** A traffic cone. */
export function ErrorIllustration({ height }: IllustrationProps): ReactElement {
  return (
    <IllustrationBackdrop height={height}>
      {(colors, bodyFill) => (
        <>
          <Path d="M127 22q3-10 13-10t13 10l37 132H90z" fill={bodyFill} />
          <Path d="M118 54h44l6.2 22h-56.4zM105.1 100h69.8l6.7 24H98.4z" fill={colors.paper} />
          <Path d="M150 54h12l6.2 22H153zM156 100h18.9l6.7 24H159z" fill={colors.paleBlue} />
          <Rect x={74} y={150} width={132} height={19} rx={8} fill={colors.darkBlue} />
          <IllustrationBadge glyph="exclamation" gradient="red" />
        </>
      )}
    </IllustrationBackdrop>
  );
}
