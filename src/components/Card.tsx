import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { borderWidths, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** Marks the selected option or the next step. */
  isHighlighted?: boolean;
}

export function Card({ isHighlighted = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
}

const useStyles = createUseStyles(({ colors, tints }) => ({
  card: {
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  highlighted: {
    // The padding absorbs the thicker border, so that the content does not move.
    padding: spacing.medium + borderWidths.regular - borderWidths.selected,
    borderWidth: borderWidths.selected,
    borderColor: colors.accent,
    backgroundColor: tints.accent,
  },
}));
