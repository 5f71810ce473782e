import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { CenteredHeading } from './CenteredHeading';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface ConfirmationDialogProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Called on Back and on a press outside the dialog. Defaults to `onCancel`. */
  onDismiss?: () => void;
}

export function ConfirmationDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  onDismiss = onCancel,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay isVisible={isVisible} onDismiss={onDismiss}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} size="large" tone={isDestructive ? 'danger' : 'accent'} />
          <CenteredHeading title={title} message={message} />
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '85%',
    padding: spacing.large,
  },
  content: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.small },
  buttons: { flexDirection: 'row', gap: spacing.medium },
  button: { flex: 1 },
});
