import type { ScreenState } from '../ScreenState';
import { pressInSettings } from './settings';

const consentRequest: ScreenState = {
  driver: { settings: { onboardingCompleted: false, disclosureAccepted: false } },
  arrange: ({ services }) => services.accessibility.setState('off'),
};

export const disclosureStates: ScreenState[] = [
  consentRequest,
  { ...consentRequest, name: 'full', windowHeight: 1400 },
  {
    name: 'read-only',
    driver: {},
    act: context => pressInSettings(context, 'onboarding.disclosure.title'),
  },
];
