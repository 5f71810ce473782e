import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../domain/settings/Settings';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  fallbackLng: false,
  // Asynchronous initialisation uses setTimeout, which does not fire in the background.
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code that runs without a UI. Components call `useTranslation`. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
