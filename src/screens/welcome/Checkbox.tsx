import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size="large"
        color={isChecked ? 'activeTab' : 'secondaryText'}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginTop: -spacing.small,
  },
  label: { flex: 1 },
});
