import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size="small" color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.extraSmall,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
