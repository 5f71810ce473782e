import type { ScreenState } from '../ScreenState';
import { pressInSettings } from './settings';

const privacy: ScreenState = {
  driver: {},
  act: context => pressInSettings(context, 'settings.privacy.title'),
};

export const privacyStates: ScreenState[] = [
  privacy,
  { ...privacy, name: 'full', windowHeight: 1250 },
];
