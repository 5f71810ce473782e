import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { rowStyles } from './rowStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  /** The current choice, shown at the end. */
  value?: string;
  /** Makes the row a button, which ends in a chevron unless it has `trailing`. */
  onPress?: () => void;
}

export function ListRow({ value, onPress, trailing, ...contentProps }: ListRowProps): ReactElement {
  const content = (
    <RowContent
      {...contentProps}
      trailing={
        <View style={styles.trailing}>
          {value !== undefined && (
            <Text variant="bodySmall" color="secondaryText" style={styles.value}>
              {value}
            </Text>
          )}
          {trailing ?? (onPress && <Icon name="chevron-right" color="secondaryText" />)}
        </View>
      }
    />
  );
  return onPress ? (
    <Touchable role="button" onPress={() => onPress()} style={rowStyles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  value: { flexShrink: 1 },
});
