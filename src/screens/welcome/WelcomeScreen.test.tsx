import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/helpers/renderApp';
import { openWelcome, submitWelcome } from '../../../test/helpers/setupActions';
import { createTestServices } from '../../../test/helpers/startTestApp';

test('preselects no country', async () => {
  await openWelcome();

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test.each([
  ['country', 'radio', /^Jordan/],
  ['age', 'checkbox', 'I am 18 or older'],
])('keeps Continue disabled with only the %s given', async (_field, role, name) => {
  await openWelcome();

  await pressControl(role, name);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
  [/^Jordan/, 'JO', 'JOD'],
  [/^Saudi Arabia/, 'SA', 'SAR'],
])('saves %s as country %s with currency %s', async (countryName, country, currency) => {
  const { store } = await openWelcome();

  await submitWelcome(countryName);

  expect(store.getState().settings).toMatchObject({ country, currency, ageConfirmed: true });
});

test('continues to the disclosure, as step 2', async () => {
  await openWelcome();

  await submitWelcome();

  expect(screen.getByText('What Laqta reads and taps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

test('follows the language of the phone', async () => {
  const services = createTestServices();
  services.device.language = 'ar';

  await openWelcome(services);

  expect(screen.getByText('أين تعمل؟')).toBeOnTheScreen();
});

test('keeps the selected country when the language is switched', async () => {
  await openWelcome();
  await pressControl('radio', /^Saudi Arabia/);

  await pressControl('button', 'العربية');

  expect(screen.getByRole('radio', { name: /^السعودية/ })).toBeChecked();
});
