import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { KeyIllustration } from '../../components/illustrations/KeyIllustration';
import { showToast } from '../../components/showToast';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatKey, KEY_LENGTH, normalizeKey, parseKey } from '../../domain/licence/licenceKey';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../hooks/useServices';
import { activateKey } from '../../redux/licenceThunks';
import { spacing } from '../../theme';
import { GrantFormLayout } from '../access/GrantFormLayout';
import { useGrantForm } from '../access/useGrantForm';
import { usePlansAction } from '../access/usePlansAction';
import { useSupportAction } from '../access/useSupportAction';

/** The window width at which a whole key fits the field's usual text size, at font scale 1. */
const FULL_SIZE_MIN_WIDTH = 320;

export function KeyEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const isNarrow = useIsNarrowWindow(FULL_SIZE_MIN_WIDTH);
  const plansAction = usePlansAction();
  const supportAction = useSupportAction();
  const form = useGrantForm('key', parseKey, activateKey);
  const { status } = form;
  const characterCount = normalizeKey(form.text).length;

  async function pasteKey(): Promise<void> {
    const key = formatKey(await device.readClipboard());
    if (key === '') showToast('info', t('access.key.clipboardEmpty'));
    else form.changeText(key);
  }

  return (
    <GrantFormLayout
      form={form}
      Illustration={KeyIllustration}
      noteIcon="cellphone-key"
      describeRefusal={refusal => ({
        title: t(`access.key.refusal.${refusal}.title`),
        message: t(`access.key.refusal.${refusal}.message`),
        action: refusal === 'expired' ? plansAction : supportAction,
      })}
    >
      <View>
        <TextField
          label={t('access.key.label')}
          placeholder={t('access.key.placeholder')}
          value={form.text}
          onChangeText={text => form.changeText(formatKey(text))}
          onSubmitEditing={form.submitText}
          readOnly={status.name === 'sending'}
          error={status.name === 'invalid' ? t(`access.key.error.${status.error}`) : null}
          textVariant={isNarrow ? 'figureSmall' : 'figure'}
          isLeftToRight
          // A Latin keyboard without word composition, which repeats letters in reformatted text.
          keyboardType="visible-password"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
        />
        <View style={styles.tools}>
          <Text variant="bodySmall" color="secondaryText">
            {t('access.key.progress', { characterCount, keyLength: KEY_LENGTH })}
          </Text>
          <Button
            variant="text"
            icon="content-paste"
            label={t('access.key.paste')}
            isDisabled={status.name === 'sending'}
            onPress={() => void pasteKey()}
          />
        </View>
      </View>
    </GrantFormLayout>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the button's label, rather than its touch target, with the field.
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginEnd: -spacing.medium,
    marginBottom: -spacing.small,
  },
});
