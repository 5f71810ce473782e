import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { OnboardingProgress } from '../../components/OnboardingProgress';
import { OptionCard } from '../../components/OptionCard';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Country } from '../../domain/country';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { confirmCountryAndAge } from '../../redux/setupThunks';
import { spacing } from '../../theme';
import { useCountryOptions } from '../settings/useCountryOptions';
import { Checkbox } from './Checkbox';
import { LanguageButton } from './LanguageButton';
import { WelcomeIntroduction } from './WelcomeIntroduction';

const BRAND_MARK_SIZE = 36;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const countryOptions = useCountryOptions();
  const settings = useAppSelector(state => state.settings);
  // Until the form has been submitted once, the stored country is only a default.
  const [country, setCountry] = useState<Country | null>(
    settings.ageConfirmed ? settings.country : null,
  );
  const [isAdult, setIsAdult] = useState(settings.ageConfirmed);

  function submitForm(): void {
    if (country === null) return;
    dispatch(confirmCountryAndAge(country));
    navigation.navigate(settings.disclosureAccepted ? 'Setup' : 'Disclosure');
  }

  return (
    <Screen
      header={<OnboardingProgress step="Welcome" />}
      footer={
        <>
          <Checkbox
            label={t('onboarding.welcome.ageConfirmation')}
            isChecked={isAdult}
            onChange={setIsAdult}
          />
          <Button
            label={t('common.continue')}
            isDisabled={country === null || !isAdult}
            onPress={submitForm}
          />
        </>
      }
    >
      <View style={styles.brandRow}>
        <BrandMark size={BRAND_MARK_SIZE} />
        <Text variant="title" style={styles.brandName}>
          {t('common.appName')}
        </Text>
        <LanguageButton />
      </View>
      <WelcomeIntroduction />
      <RadioGroup label={t('settings.country.title')} style={styles.countries}>
        <SectionTitle title={t('onboarding.welcome.countryQuestion')} />
        {countryOptions.map(({ value, label, description }) => (
          <OptionCard
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === country}
            onPress={() => setCountry(value)}
          />
        ))}
      </RadioGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brandRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginVertical: -spacing.extraSmall,
  },
  brandName: { flex: 1 },
  countries: { gap: spacing.small },
});
