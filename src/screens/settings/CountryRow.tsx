import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import type { Country } from '../../domain/country';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { changeCountry } from '../../redux/sharedActions';
import { ChoiceRow } from './ChoiceRow';
import { useCountryOptions } from './useCountryOptions';

export function CountryRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const options = useCountryOptions();
  const country = useAppSelector(state => state.settings.country);
  const [requestedCountry, setRequestedCountry] = useState<Country | null>(null);

  function switchCountry(newCountry: Country): void {
    setRequestedCountry(null);
    dispatch(changeCountry(newCountry));
    // Nothing is accepted until a fare is set in the new currency.
    navigation.popTo('Tabs', { screen: 'Rules' });
  }

  return (
    <>
      <ChoiceRow
        icon="earth"
        title={t('settings.country.title')}
        options={options}
        value={country}
        onChange={setRequestedCountry}
      />
      {requestedCountry && (
        <ConfirmationDialog
          isVisible
          icon="earth"
          title={t(`settings.country.${requestedCountry}.changeTitle`)}
          message={t(`settings.country.${requestedCountry}.changeMessage`)}
          confirmLabel={t('settings.country.confirm')}
          onConfirm={() => switchCountry(requestedCountry)}
          onCancel={() => setRequestedCountry(null)}
        />
      )}
    </>
  );
}
