import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/showToast';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectVoiceLanguage } from '../../redux/selectors/settingsSelectors';
import { updateSettings } from '../../redux/settingsSlice';
import { speakSampleRide } from '../../redux/voiceThunks';
import { SettingsSection } from './SettingsSection';
import { useIsVoiceMissing } from './useIsVoiceMissing';
import { VoiceLanguageRow } from './VoiceLanguageRow';

export function RideSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { speech } = useServices();
  const settings = useAppSelector(state => state.settings);
  const voiceLanguage = useAppSelector(selectVoiceLanguage);
  const isVoiceMissing = useIsVoiceMissing(voiceLanguage);

  function testVoice(): void {
    dispatch(speakSampleRide()).then(
      result => showToast('info', t(`settings.voice.${result}`)),
      () => showToast('error', t('settings.voice.failed')),
    );
  }

  function openVoiceInstaller(): void {
    speech
      .openVoiceInstaller()
      .catch(() => showToast('error', t('settings.voice.missing.openFailed')));
  }

  return (
    <>
      <SettingsSection title={t('settings.sections.rides')}>
        <SwitchRow
          isCompact
          icon="volume-high"
          title={t('settings.voice.enabled')}
          isOn={settings.voiceEnabled}
          onChange={voiceEnabled => dispatch(updateSettings({ voiceEnabled }))}
        />
        <VoiceLanguageRow />
        {!isVoiceMissing && (
          <ListRow
            isCompact
            icon="waveform"
            title={t('settings.voice.test')}
            trailing={<Icon name="play-circle" size="extraLarge" color="accent" />}
            onPress={testVoice}
          />
        )}
        <SwitchRow
          isCompact
          icon="vibrate"
          title={t('settings.voice.quietOnSilent')}
          isOn={settings.quietOnSilent}
          onChange={quietOnSilent => dispatch(updateSettings({ quietOnSilent }))}
        />
        <SwitchRow
          isCompact
          icon="pause-circle-outline"
          title={t('settings.pauseAfterAccept')}
          isOn={settings.pauseAfterAccept}
          onChange={pauseAfterAccept => dispatch(updateSettings({ pauseAfterAccept }))}
        />
      </SettingsSection>
      {settings.voiceEnabled && isVoiceMissing && (
        <Banner
          icon="volume-off"
          tone="warning"
          title={t(`settings.voice.missing.title.${voiceLanguage}`)}
          message={t('settings.voice.missing.body')}
          action={{ label: t('settings.voice.missing.action'), onPress: openVoiceInstaller }}
        />
      )}
    </>
  );
}
