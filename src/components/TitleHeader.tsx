import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface TitleHeaderProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function TitleHeader({ title, subtitle, trailing }: TitleHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>

      <Text variant="bodySmall" color="secondaryText">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
});
