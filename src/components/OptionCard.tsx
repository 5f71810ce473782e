import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** Such as a price. With it, the radio indicator moves to the start. */
  trailing?: ReactNode;
}

export function OptionCard({
  title,
  subtitle,
  isSelected,
  onPress,
  isDisabled = false,
  trailing,
}: OptionCardProps): ReactElement {
  const indicator = (
    <Icon
      name={isSelected ? 'check-circle' : 'circle-outline'}
      size="large"
      color={isSelected ? 'accent' : 'secondaryText'}
    />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <Card isHighlighted={isSelected} style={styles.card}>
        {trailing !== undefined && indicator}
        <View style={styles.content}>
          <RowContent title={title} subtitle={subtitle} trailing={trailing ?? indicator} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
