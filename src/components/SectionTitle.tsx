import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  /** `overline` is the small capitalised label above a settings list. */
  variant?: 'heading' | 'overline';
  action?: LabeledAction;
}

export function SectionTitle({
  title,
  variant = 'heading',
  action,
}: SectionTitleProps): ReactElement {
  const isOverline = variant === 'overline';
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={isOverline ? 'captionStrong' : 'subheading'}
        color={isOverline ? 'secondaryText' : 'text'}
        style={[styles.title, isOverline && styles.overline]}
      >
        {title}
      </Text>
      {action && (
        <Touchable role="button" onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  overline: { textTransform: 'uppercase' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingStart: spacing.large },
});
