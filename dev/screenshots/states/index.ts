import type { ScreenState } from '../ScreenState';
import { accessStates } from './access';
import { captureStates } from './capture';
import { disclosureStates } from './disclosure';
import { historyStates } from './history';
import { homeStates } from './home';
import { keyEntryStates } from './key-entry';
import { launchStates } from './launch';
import { offerDetailStates } from './offer-detail';
import { privacyStates } from './privacy';
import { rulesStates } from './rules';
import { settingsStates } from './settings';
import { setupStates } from './setup';
import { statisticsStates } from './statistics';
import { supportStates } from './support';
import { trialStates } from './trial';
import { welcomeStates } from './welcome';

export const STATES_BY_SCREEN: Record<string, ScreenState[]> = {
  access: accessStates,
  capture: captureStates,
  disclosure: disclosureStates,
  history: historyStates,
  home: homeStates,
  'key-entry': keyEntryStates,
  launch: launchStates,
  'offer-detail': offerDetailStates,
  privacy: privacyStates,
  rules: rulesStates,
  settings: settingsStates,
  setup: setupStates,
  statistics: statisticsStates,
  support: supportStates,
  trial: trialStates,
  welcome: welcomeStates,
};
