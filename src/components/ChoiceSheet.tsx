import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../hooks/createUseStyles';
import { radii, sizes, spacing } from '../theme';
import { OptionCard } from './OptionCard';
import { Overlay } from './Overlay';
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
        accessible={false}
        enablePanDownToClose
        onClose={onClose}
        backgroundStyle={styles.sheet}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetView>
          <View
            role="radiogroup"
            aria-label={title}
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
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  sheet: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: { backgroundColor: colors.switchOff },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
}));
