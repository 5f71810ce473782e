import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_STYLES } from '../../components/statusStyles';
import { SwitchRow } from '../../components/SwitchRow';
import type { Status } from '../../domain/status/Status';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSetRunning } from '../../hooks/useSetRunning';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectStatus } from '../../redux/selectors/statusSelectors';

function getSubtitleKey(status: Status): 'accepting' | 'missing' | 'stopped' {
  if (status === 'running') return 'accepting';
  return status === 'app_unreadable' ? 'missing' : 'stopped';
}

export function MasterSwitch(): ReactElement {
  const { t } = useTranslation();
  const status = useVisibleSelector(selectStatus);
  const isRunning = useAppSelector(state => state.settings.running);
  const setRunning = useSetRunning();
  return (
    <SwitchRow
      {...STATUS_STYLES[status]}
      label={t('home.masterSwitch.label')}
      title={t(`status.name.${status}`)}
      subtitle={t(`home.masterSwitch.${getSubtitleKey(status)}`)}
      isOn={isRunning}
      onChange={setRunning}
    />
  );
}
