import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { IconButton } from '../../components/IconButton';
import { OfflinePill } from '../../components/OfflinePill';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import type { RootState } from '../../redux/AppStore';
import { spacing } from '../../theme';
import { AccessPill } from './AccessPill';

/** In a narrower window, two pills do not fit between the mark and the settings button. */
const MIN_SINGLE_ROW_WIDTH = 380;

function selectDayPeriod({ device }: RootState): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(device.time).getHours();
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow(MIN_SINGLE_ROW_WIDTH);
  const dayPeriod = useVisibleSelector(selectDayPeriod);
  // Without consent the service reads nothing, even if it is switched on.
  const serviceState = useAppSelector(({ settings, device }) =>
    settings.disclosureAccepted ? device.serviceState : 'off',
  );
  const isServiceOn = serviceState === 'running';
  const pills = (
    <View style={styles.pills}>
      <Pill
        tone={isServiceOn ? 'success' : 'danger'}
        icon={isServiceOn ? 'circle-medium' : 'alert-circle-outline'}
        label={t(`home.service.${serviceState}`)}
      />
      <AccessPill />
      <OfflinePill />
    </View>
  );
  return (
    <>
      <View style={styles.row}>
        <BrandMark />
        <View style={styles.texts}>
          <Text role="heading" variant="figure">
            {t(`home.greeting.${dayPeriod}`)}
          </Text>
          {!isNarrow && pills}
        </View>
        <IconButton
          variant="circle"
          icon="cog-outline"
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {isNarrow && pills}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
  texts: { flex: 1, alignSelf: 'center' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.extraSmall },
});
