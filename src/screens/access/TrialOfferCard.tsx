import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GradientCard } from '../../components/GradientCard';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme';

export function TrialOfferCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <GradientCard>
      <View accessible style={styles.row}>
        <IconTile icon="gift-outline" tone="onGradient" />
        <View style={styles.texts}>
          <Text variant="figure" color="onPrimary">
            {t('access.trialOffer.title')}
          </Text>
          <Text variant="caption" color="onPrimary">
            {t('access.trialOffer.message')}
          </Text>
        </View>
      </View>
      <Button
        variant="onGradient"
        label={t('access.trial.submit')}
        onPress={() => navigation.navigate('Trial')}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
