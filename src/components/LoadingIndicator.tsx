import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme';
import { Text } from './Text';

export function LoadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="secondaryText">{t('common.loading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.extraLarge,
  },
});
