import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, spacing } from '../theme';

const STEPS = ['Welcome', 'Disclosure', 'Setup', 'Access'] as const;

export function OnboardingProgress({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { stepNumber, stepCount: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.small, paddingVertical: spacing.small },
  segment: {
    flex: 1,
    height: spacing.extraSmall,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  reachedSegment: { backgroundColor: colors.primary },
}));
