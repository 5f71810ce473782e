import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_STYLES } from '../../components/statusStyles';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSetRunning } from '../../hooks/useSetRunning';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { selectStatus } from '../../redux/selectors/statusSelectors';

export function MasterSwitch(): ReactElement {
  const { t } = useTranslation();
  const status = useVisibleSelector(selectStatus);
  const isRunning = useAppSelector(state => state.settings.running);
  const setRunning = useSetRunning();
  const statusName = t(`status.name.${status}`);
  // A problem is not the title, because "Service off" beside a switch would read as its label.
  const texts =
    status === 'running' || status === 'paused'
      ? { title: statusName, subtitle: t(`home.masterSwitch.${status}`) }
      : { title: t('home.masterSwitch.label'), subtitle: statusName };
  return (
    <SwitchRow
      {...STATUS_STYLES[status]}
      {...texts}
      label={t('home.masterSwitch.label')}
      isOn={isRunning}
      onChange={setRunning}
    />
  );
}
