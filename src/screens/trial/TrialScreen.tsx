import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TrialIllustration } from '../../components/illustrations/TrialIllustration';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { parsePhoneNumber } from '../../domain/licence/parsePhoneNumber';
import { useAppSelector } from '../../hooks/useAppSelector';
import { startTrial } from '../../redux/licenceThunks';
import { spacing } from '../../theme';
import { GrantFormLayout } from '../access/GrantFormLayout';
import { useGrantForm } from '../access/useGrantForm';
import { usePlansAction } from '../access/usePlansAction';

export function TrialScreen(): ReactElement {
  const { t } = useTranslation();
  const country = useAppSelector(state => state.settings.country);
  const plansAction = usePlansAction();
  const form = useGrantForm('trial', parsePhoneNumber, startTrial);
  const { status } = form;
  const isValid = 'value' in parsePhoneNumber(form.text);

  return (
    <GrantFormLayout
      form={form}
      Illustration={TrialIllustration}
      noteIcon="shield-lock-outline"
      describeRefusal={refusal => ({
        title: t(`access.trial.refusal.${refusal}.title`),
        message: t(`access.trial.refusal.${refusal}.message`),
        action: refusal === 'invalid_number' ? undefined : plansAction,
      })}
    >
      <View style={styles.field}>
        <TextField
          label={t('access.trial.label')}
          placeholder={t(`access.trial.placeholder.${country}`)}
          value={form.text}
          onChangeText={form.changeText}
          onSubmitEditing={form.submitText}
          readOnly={status.name === 'sending'}
          error={status.name === 'invalid' ? t(`access.trial.error.${status.error}`) : null}
          leading={<Icon name="cellphone" color="secondaryText" />}
          trailing={
            isValid && status.name === 'editing' && <Icon name="check-circle" color="success" />
          }
          isLeftToRight
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="done"
          submitBehavior="submit"
        />
        {status.name !== 'invalid' && (
          <Text variant="bodySmall" color="secondaryText">
            {t('access.trial.hint')}
          </Text>
        )}
      </View>
    </GrantFormLayout>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.extraSmall } });
