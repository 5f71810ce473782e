import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { Appearance, Settings } from '../../domain/settings/Settings';
import { countDoneSteps } from '../../domain/setup/setupSteps';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectStepStatuses } from '../../redux/selectors/setupSelectors';
import { updateSettings } from '../../redux/settingsSlice';
import { ChoiceRow } from './ChoiceRow';
import { CountryRow } from './CountryRow';
import { SettingsSection } from './SettingsSection';

const LANGUAGE_CHOICES: readonly Settings['language'][] = [null, 'ar', 'en'];
const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export function AppSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const doneCount = countDoneSteps(useAppSelector(selectStepStatuses));
  return (
    <SettingsSection title={t('settings.sections.app')}>
      <CountryRow />
      <ChoiceRow
        icon="translate"
        title={t('settings.language.title')}
        options={LANGUAGE_CHOICES.map(value => ({
          value,
          label: t(`settings.language.${value ?? 'system'}`),
        }))}
        value={settings.language}
        onChange={language => dispatch(updateSettings({ language }))}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('settings.appearance.title')}
        options={APPEARANCES.map(value => ({ value, label: t(`settings.appearance.${value}`) }))}
        value={settings.appearance}
        onChange={appearance => dispatch(updateSettings({ appearance }))}
      />
      <ListRow
        isCompact
        icon="cellphone-cog"
        title={t('settings.setup.title')}
        value={t('settings.setup.progress', { doneCount })}
        onPress={() => navigation.navigate('Setup')}
      />
    </SettingsSection>
  );
}
