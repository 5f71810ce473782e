import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createUseStyles } from '../hooks/createUseStyles';
import { useDirection } from '../hooks/useDirection';
import { useTheme } from '../hooks/useTheme';
import { borderWidths, radii, sizes, spacing, typography, type TextVariant } from '../theme';
import { DirectionView } from './DirectionView';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where a heading already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Marks the field without a message, where the caller shows one for several fields. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  textVariant?: TextVariant;
  /** For keys and phone numbers. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  textVariant = 'figure',
  isLeftToRight = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inheritedDirection = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  const direction = isLeftToRight ? 'ltr' : inheritedDirection;
  const { fontFamily, fontSize } = typography[textVariant];
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="bodySmall" color="secondaryText">
          {label}
        </Text>
      )}
      <DirectionView
        direction={direction}
        style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}
      >
        {leading}
        {/* In a right-to-left input, a half-typed `2.` is displayed as `.2`. */}
        <DirectionView direction="ltr" style={styles.inputFrame}>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accent}
            underlineColorAndroid="transparent"
            disableFullscreenUI
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              { fontFamily, fontSize, textAlign: direction === 'rtl' ? 'right' : 'left' },
            ]}
          />
        </DirectionView>
        {trailing}
      </DirectionView>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.extraSmall },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  // Android applies `selectTextOnFocus` at the first layout after focus. The thicker border causes
  // that layout at once, where a later one would select the digits that have been typed.
  focusedBox: {
    paddingHorizontal: spacing.medium + borderWidths.regular - borderWidths.selected,
    borderWidth: borderWidths.selected,
    borderColor: colors.accent,
  },
  invalidBox: { borderColor: colors.danger },
  inputFrame: { flex: 1, alignSelf: 'stretch' },
  input: {
    flexGrow: 1,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
