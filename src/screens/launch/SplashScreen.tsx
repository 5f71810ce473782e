import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const MARK_SIZE = 96;

export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <BrandMark size={MARK_SIZE} />
      <Text variant="headline">{t('common.appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.large },
});
