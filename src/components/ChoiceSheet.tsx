import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, sizes, spacing } from '../theme';
import { OptionCard } from './OptionCard';
import { Overlay } from './Overlay';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';

interface ChoiceSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  /** Called after `onClose`, also for the option that is already selected. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible={isVisible} onDismiss={onClose}>
      <BottomSheet
        // TalkBack reads the library's container, background and handle as sliders, in English.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetView style={styles.sheet}>
          <View style={styles.handle} />
          <RadioGroup
            label={title}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.large }]}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {options.map(option => (
              <OptionCard
                key={option.label}
                title={option.label}
                subtitle={option.description}
                isSelected={option.value === value}
                onPress={() => {
                  onClose();
                  onSelect(option.value);
                }}
              />
            ))}
          </RadioGroup>
        </BottomSheetView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: spacing.huge,
    height: spacing.extraSmall,
    alignSelf: 'center',
    marginVertical: spacing.medium,
    borderRadius: radii.full,
    backgroundColor: colors.switchOff,
  },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
}));
