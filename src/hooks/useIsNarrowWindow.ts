import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** Whether the window is narrow for its text: a small phone, or a large font scale. */
export function useIsNarrowWindow(minWidth: number = sizes.narrowWindow): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
