import { useTheme } from '../../hooks/useTheme';
import { ILLUSTRATION_COLORS, type IllustrationColors } from '../../theme/illustrationColors';

export function useIllustrationColors(): IllustrationColors {
  return ILLUSTRATION_COLORS[useTheme().isDark ? 'dark' : 'light'];
}
