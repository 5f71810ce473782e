import type { ComponentType } from 'react';
import { Rect as SvgRect, type NumberProp, type RectProps } from 'react-native-svg';

/** The library's types confuse a rectangle's position with the deprecated `x` and `y` transforms. */
export const Rect: ComponentType<Omit<RectProps, 'x' | 'y'> & { x?: NumberProp; y?: NumberProp }> =
  SvgRect;
