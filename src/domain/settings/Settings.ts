import { COUNTRIES, type Country } from '../country';
import type { Currency } from '../money';
import type { Source } from '../offer/Offer';

export type Language = 'ar' | 'en';
export type Appearance = 'system' | 'light' | 'dark';
export type SkippableSetupStep = 'notifications' | 'battery';

export interface Settings {
  country: Country;
  currency: Currency;
  ageConfirmed: boolean;
  running: boolean;
  appAEnabled: boolean;
  appBEnabled: boolean;
  pauseAfterAccept: boolean;
  voiceEnabled: boolean;
  /** `null` follows the interface language. */
  voiceLang: Language | null;
  quietOnSilent: boolean;
  disclosureAccepted: boolean;
  /** `null` follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  skippedSetupSteps: SkippableSetupStep[];
  onboardingCompleted: boolean;
}

export function isSourceEnabled(settings: Settings, source: Source): boolean {
  return source === 'A' ? settings.appAEnabled : settings.appBEnabled;
}

const NO_SOURCES: readonly Source[] = [];

/** The driver apps whose screens may be read. An app that is switched off is still read. */
export function getAllowedSources(settings: Settings): readonly Source[] {
  return settings.disclosureAccepted ? COUNTRIES[settings.country].sources : NO_SOURCES;
}
