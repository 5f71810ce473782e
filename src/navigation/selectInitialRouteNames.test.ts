import { startHeadlessApp } from '../../dev/startHeadlessApp';
import { createDriverServices } from '../../test/helpers/startTestApp';
import type { SettingsUpdate } from '../redux/settingsSlice';
import { selectInitialRouteNames } from './selectInitialRouteNames';

test.each<[SettingsUpdate, string[]]>([
  [{ ageConfirmed: false, disclosureAccepted: false }, ['Welcome']],
  [{ disclosureAccepted: false }, ['Welcome', 'Disclosure']],
  [{ skippedSetupSteps: [] }, ['Welcome', 'Setup']],
  [{ skippedSetupSteps: ['battery'] }, ['Welcome', 'Setup', 'Access']],
  [{ onboardingCompleted: true }, ['Tabs']],
])('with %j and no battery exemption, resumes at %j', async (settings, expectedRouteNames) => {
  const services = await createDriverServices({
    settings: { onboardingCompleted: false, ...settings },
  });
  services.permissions.isBatteryExempt = false;

  const { store } = await startHeadlessApp(services);

  expect(selectInitialRouteNames(store.getState())).toEqual(expectedRouteNames);
});
