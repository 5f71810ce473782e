import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { CenteredHeading } from './CenteredHeading';
import type { LabeledAction } from './LabeledAction';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <CenteredHeading title={title} message={message} />
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.large,
  },
  action: { paddingHorizontal: spacing.huge },
});
