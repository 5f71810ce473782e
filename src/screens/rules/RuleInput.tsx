import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { TextVariant } from '../../theme';
import type { RuleField } from './RuleEditor';
import type { RuleEditing } from './useRuleEditor';

/** Longer text needs a smaller size to fit one of two fields side by side. */
const MAX_FULL_SIZE_LENGTH = 5;

function getTextVariant(text: string, isNarrow: boolean): TextVariant {
  if (text.length > MAX_FULL_SIZE_LENGTH) return isNarrow ? 'figureSmall' : 'figure';
  return isNarrow ? 'figure' : 'title';
}

interface RuleInputProps extends RuleEditing {
  field: RuleField;
  label: string;
  unit: string;
  isInvalid: boolean;
}

export function RuleInput({
  editor,
  draft,
  field,
  label,
  unit,
  isInvalid,
}: RuleInputProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isPickupLimit = field === 'maxPickupMin';
  return (
    <View style={styles.column}>
      <TextField
        label={label}
        isLabelHidden={isPickupLimit}
        value={draft.form[field]}
        isInvalid={isInvalid}
        textVariant={getTextVariant(draft.form[field], isNarrow)}
        inputMode={isPickupLimit ? 'numeric' : 'decimal'}
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        onChangeText={text => editor.typeText(field, text)}
        onBlur={() => editor.finishTyping()}
        onSubmitEditing={() => editor.finishTyping()}
        trailing={
          <Text variant="captionStrong" color="secondaryText">
            {unit}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
