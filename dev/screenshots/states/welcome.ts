import type { ScreenState } from '../ScreenState';

export const welcomeStates: ScreenState[] = [
  {
    act: async ({ press, t }) => {
      await press(t('settings.country.JO.name'));
      await press(t('onboarding.welcome.ageConfirmation'));
    },
  },
  { name: 'empty' },
];
