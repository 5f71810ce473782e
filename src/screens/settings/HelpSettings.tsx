import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { Access } from '../../domain/licence/getAccess';
import type { Language } from '../../domain/settings/Settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLanguage } from '../../hooks/useLanguage';
import { formatDate } from '../../i18n/dateFormat';
import { selectAccess } from '../../redux/selectors/statusSelectors';
import { SettingsSection } from './SettingsSection';

function formatAccess(t: TFunction, language: Language, { state, expiresAt }: Access): string {
  return expiresAt !== null && (state === 'active' || state === 'ending_soon')
    ? t('settings.licence.until', { date: formatDate(language, expiresAt) })
    : t(`access.state.${state}`);
}

export function HelpSettings(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const hasCrashReport = useAppSelector(state => state.crash.report !== null);
  return (
    <SettingsSection title={t('settings.sections.help')}>
      <ListRow
        isCompact
        icon="key-outline"
        title={t('settings.licence.title')}
        value={formatAccess(t, language, access)}
        onPress={() => navigation.navigate('Access')}
      />
      <ListRow
        isCompact
        icon="message-text-outline"
        title={t('settings.support.title')}
        value={hasCrashReport ? t('settings.support.crash.available') : undefined}
        onPress={() => navigation.navigate('Support')}
      />
      <ListRow
        isCompact
        icon="eye-outline"
        title={t('onboarding.disclosure.title')}
        onPress={() => navigation.navigate('Disclosure', { isReadOnly: true })}
      />
      <ListRow
        isCompact
        icon="information-outline"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsSection>
  );
}
