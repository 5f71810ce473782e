import { useTranslation } from 'react-i18next';
import { COUNTRIES, type Country } from '../../domain/country';

interface CountryOption {
  value: Country;
  label: string;
  description: string;
}

export function useCountryOptions(): CountryOption[] {
  const { t } = useTranslation();
  return (Object.keys(COUNTRIES) as Country[]).map(country => ({
    value: country,
    label: t(`settings.country.${country}.name`),
    description: t(`settings.country.${country}.description`),
  }));
}
