import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createUseStyles } from '../hooks/createUseStyles';
import { borderWidths, radii, spacing, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import type { ToastType } from './showToast';
import { Text } from './Text';

interface ToastPillProps {
  icon: IconName;
  tone: Tone;
  message?: string;
}

function ToastPill({ icon, tone, message }: ToastPillProps): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={styles.pill}>
      <Icon name={icon} color={tone} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastPill icon="check-circle" tone="success" message={text1} />,
  error: ({ text1 }) => <ToastPill icon="alert-circle" tone="danger" message={text1} />,
  info: ({ text1 }) => <ToastPill icon="information" tone="accent" message={text1} />,
};

/** Displays the messages of `showToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.small} />;
}

const useStyles = createUseStyles(({ colors }) => ({
  pill: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderRadius: radii.sheet,
    borderWidth: borderWidths.regular,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
