import { access } from './access';
import { capture } from './capture';
import { common } from './common';
import { history } from './history';
import { home } from './home';
import { notifications } from './notifications';
import { offer } from './offer';
import { onboarding } from './onboarding';
import { rules } from './rules';
import { settings } from './settings';
import { speech } from './speech';
import { statistics } from './statistics';
import { status } from './status';

export const en = {
  access,
  capture,
  common,
  history,
  home,
  notifications,
  offer,
  onboarding,
  rules,
  settings,
  speech,
  statistics,
  status,
};
