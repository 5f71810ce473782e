import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Language } from '../../domain/settings/Settings';
import { createUseStyles } from '../../hooks/createUseStyles';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectVoiceLanguage } from '../../redux/selectors/settingsSelectors';
import { updateSettings } from '../../redux/settingsSlice';
import { fontFamilies } from '../../theme';

const VOICE_LANGUAGES: readonly Language[] = ['ar', 'en'];

/** TalkBack skips a view whose opacity is 0. */
const INVISIBLE_OPACITY = 0.004;

/** Android's closed picker takes few styles, so an invisible one covers an ordinary row. */
export function VoiceLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const voiceLanguage = useAppSelector(selectVoiceLanguage);
  const languageName = t(`settings.voice.languages.${voiceLanguage}`);
  return (
    <View>
      <View aria-hidden>
        <ListRow
          isCompact
          icon="account-voice"
          title={t('settings.voice.language')}
          value={languageName}
          trailing={<Icon name="chevron-right" color="secondaryText" />}
        />
      </View>
      <Picker
        mode="dialog"
        accessibilityLabel={t('settings.voice.languageLabel', { languageName })}
        selectedValue={voiceLanguage}
        onValueChange={voiceLang => dispatch(updateSettings({ voiceLang }))}
        style={[StyleSheet.absoluteFill, styles.picker]}
      >
        {VOICE_LANGUAGES.map(language => (
          <Picker.Item
            key={language}
            value={language}
            label={t(`settings.voice.languages.${language}`)}
            style={styles.item}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  picker: { width: '100%', height: '100%', opacity: INVISIBLE_OPACITY },
  // The dialog's own colours follow the phone's theme, which can differ from the app's.
  item: { fontFamily: fontFamilies.regular, color: colors.text, backgroundColor: colors.card },
}));
