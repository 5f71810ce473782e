import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { borderWidths, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** For screen readers. */
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a row of presets. Chips grow to fill their row. */
export function Chip({ label, accessibilityLabel, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.extraSmall,
  },
  chip: {
    paddingHorizontal: spacing.extraSmall,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.outline,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
