import type { Language } from '../domain/settings/Settings';
import { selectLanguage } from '../redux/selectors/settingsSelectors';
import { useAppSelector } from './useAppSelector';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
