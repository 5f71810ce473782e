import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, spacing } from '../theme';
import { GradientFill } from './GradientFill';

const CIRCLE_DIAMETER = 170;

/** Text on it uses the `onPrimary` colour. */
export function GradientCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <GradientFill />
      <View style={styles.circle} />
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: {
    gap: spacing.medium,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.gradientMiddle,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: -CIRCLE_DIAMETER / 2,
    end: -CIRCLE_DIAMETER / 4,
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.onGradientFill,
    opacity: 0.45,
  },
}));
