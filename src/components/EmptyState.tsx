import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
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
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </View>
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
  texts: { alignSelf: 'stretch', gap: spacing.extraSmall },
  action: { paddingHorizontal: spacing.huge },
});
