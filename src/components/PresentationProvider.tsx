import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { ThemeContext } from '../hooks/useTheme';
import { i18n } from '../i18n/i18n';
import { selectLanguage } from '../redux/selectors/settingsSelectors';
import { darkTheme, lightTheme } from '../theme';
import { DirectionView } from './DirectionView';

/** Provides the theme, the language and the layout direction that the settings select. */
export function PresentationProvider({ children }: { children: ReactNode }): ReactElement {
  const language = useAppSelector(selectLanguage);
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  // An instance for each language changes the text in the same render as the direction.
  const translations = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);
  return (
    <I18nextProvider i18n={translations}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <DirectionView
          direction={language === 'ar' ? 'rtl' : 'ltr'}
          style={{ flex: 1, backgroundColor: theme.colors.page }}
        >
          {children}
        </DirectionView>
      </ThemeContext>
    </I18nextProvider>
  );
}
