import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: LabeledAction;
  /** Shown below the message, at full width. */
  children?: ReactNode;
}

/** A notice, or a problem with the one action that fixes it. */
export function Banner({
  icon,
  message,
  title,
  tone = 'accent',
  action,
  children,
}: BannerProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <View style={styles.row}>
        <Icon name={icon} size="large" color={tone} />
        <View style={styles.content}>
          <View accessible aria-live="polite">
            {title !== undefined && <Text variant="subheading">{title}</Text>}
            <Text variant="bodySmall">{message}</Text>
          </View>
          {action && (
            <Touchable
              role="button"
              aria-label={action.label}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <Text variant="subheading" color={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
              <Icon name="chevron-right" color={tone} />
            </Touchable>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.medium, padding: spacing.medium, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
  content: { flex: 1, alignSelf: 'center' },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.medium,
    marginBottom: -spacing.medium,
  },
  actionLabel: { flexShrink: 1 },
});
