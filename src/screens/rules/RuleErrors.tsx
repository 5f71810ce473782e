import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Text } from '../../components/Text';
import { iconSizes, spacing } from '../../theme';

interface RuleErrorsProps {
  messages: string[];
  /** The formatted value that applies meanwhile, if there is one. */
  ruleInForce: string | null;
}

export function RuleErrors({ messages, ruleInForce }: RuleErrorsProps): ReactElement | null {
  const { t } = useTranslation();
  if (messages.length === 0) return null;
  return (
    <View style={styles.errors}>
      {messages.map(message => (
        <FieldError key={message} message={message} />
      ))}
      {ruleInForce !== null && (
        <View style={styles.note}>
          <Text variant="caption" color="secondaryText">
            {t('rules.stillInForce', { rule: ruleInForce })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  errors: { gap: spacing.tiny },
  note: { paddingStart: iconSizes.medium + spacing.extraSmall },
});
