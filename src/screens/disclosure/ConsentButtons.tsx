import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { updateSettings } from '../../redux/settingsSlice';
import { spacing } from '../../theme';
import { useOpenSystemScreen } from '../../hooks/useOpenSystemScreen';

/** Both answers lead to Setup, which `popTo` adds in place of this screen if the stack lacks it. */
export function ConsentButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSystemScreen = useOpenSystemScreen();
  const isServiceRunning = useAppSelector(state => state.device.serviceState === 'running');

  function acceptDisclosure(): void {
    dispatch(updateSettings({ disclosureAccepted: true }));
    if (!isServiceRunning) openSystemScreen('accessibility');
    navigation.popTo('Setup');
  }

  return (
    <>
      {!isServiceRunning && (
        <Text variant="caption" color="secondaryText" isCentered style={styles.hint}>
          {t('onboarding.disclosure.nextStep')}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('onboarding.disclosure.decline')}
          onPress={() => navigation.popTo('Setup')}
          style={styles.button}
        />
        <Button
          label={t('onboarding.disclosure.agree')}
          onPress={acceptDisclosure}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.extraSmall },
  buttons: { flexDirection: 'row', gap: spacing.medium },
  button: { flex: 1 },
});
