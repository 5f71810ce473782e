import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCaptureState } from '../../hooks/useCaptureState';
import { ClearHistoryRow } from './ClearHistoryRow';
import { SettingsSection } from './SettingsSection';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { loadState, captures } = useCaptureState();
  return (
    <SettingsSection title={t('settings.sections.data')}>
      <ListRow
        isCompact
        icon="cellphone-screenshot"
        title={t('capture.title')}
        value={loadState === 'loaded' ? String(captures.length) : undefined}
        onPress={() => navigation.navigate('Capture')}
      />
      <ClearHistoryRow />
    </SettingsSection>
  );
}
