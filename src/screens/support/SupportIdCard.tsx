import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '../../components/GradientCard';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { getSupportId } from '../../domain/support/supportContact';
import { useServices } from '../../hooks/useServices';

export function SupportIdCard(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <GradientCard>
      <View style={styles.row}>
        <View accessible style={styles.details}>
          <Text variant="bodySmall" color="onPrimary">
            {t('settings.support.supportId')}
          </Text>
          <Text selectable variant="display" color="onPrimary">
            {getSupportId(device.getDeviceId())}
          </Text>
          <Text variant="bodySmall" color="onPrimary">
            {t('settings.version', { version: device.getAppVersion() })}
          </Text>
        </View>
        <IconTile icon="lifebuoy" tone="onGradient" />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1, alignItems: 'flex-start' },
});
