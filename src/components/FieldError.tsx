import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="danger" />
      <Text role="alert" variant="bodySmall" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.extraSmall },
  message: { flex: 1 },
});
