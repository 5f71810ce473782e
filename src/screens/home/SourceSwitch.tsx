import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { SwitchRow } from '../../components/SwitchRow';
import { SOURCES, type Source } from '../../domain/offer/Offer';
import { isSourceEnabled } from '../../domain/settings/Settings';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useVisibleSelector } from '../../hooks/useVisibleSelector';
import { formatElapsedTime } from '../../i18n/durationFormat';
import { formatSource } from '../../i18n/offerFormat';
import { selectLastOfferTime } from '../../redux/selectors/statusSelectors';
import { updateSettings } from '../../redux/settingsSlice';
import { createSourceUpdate } from './createSourceUpdate';

/** A second app is switched on only after the driver has answered the question about pausing. */
export function SourceSwitch({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const installedApps = useAppSelector(state => state.device.installedApps);
  const time = useVisibleSelector(state => state.device.time);
  const lastOfferTime = useVisibleSelector(state => selectLastOfferTime(state, source));
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function formatSubtitle(): string {
    if (!installedApps.some(app => app.source === source)) return t('home.source.notInstalled');
    if (lastOfferTime === null) return t('home.source.noOffer');
    const elapsedTime = formatElapsedTime(t, time - Date.parse(lastOfferTime));
    return t('home.source.lastOffer', { elapsedTime });
  }

  function requestChange(isEnabled: boolean): void {
    const isSecondApp = isEnabled && SOURCES.some(other => isSourceEnabled(settings, other));
    if (isSecondApp && !settings.pauseAfterAccept) setIsDialogVisible(true);
    else dispatch(updateSettings(createSourceUpdate(source, isEnabled)));
  }

  function enableSecondApp(pauseAfterAccept: boolean): void {
    setIsDialogVisible(false);
    dispatch(updateSettings({ ...createSourceUpdate(source, true), pauseAfterAccept }));
  }

  return (
    <>
      <SwitchRow
        icon={{ letter: t(`home.source.letter.${source}`) }}
        tone={source === 'A' ? 'accent' : 'violet'}
        title={formatSource(t, source, installedApps)}
        subtitle={formatSubtitle()}
        isOn={isSourceEnabled(settings, source)}
        onChange={requestChange}
      />
      <ConfirmationDialog
        isVisible={isDialogVisible}
        icon="pause-circle-outline"
        title={t('home.secondApp.title')}
        message={t('home.secondApp.message')}
        confirmLabel={t('home.secondApp.confirm')}
        cancelLabel={t('home.secondApp.decline')}
        onConfirm={() => enableSecondApp(true)}
        onCancel={() => enableSecondApp(false)}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
