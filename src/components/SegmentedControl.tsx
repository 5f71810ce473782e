import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, sizes, spacing } from '../theme';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <RadioGroup label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </RadioGroup>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.extraSmall,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.extraSmall },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
