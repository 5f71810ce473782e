import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/helpers/renderApp';
import { openSettings } from '../../../test/helpers/setupActions';

test.each([
  /^Laqta is independent/,
  /may forbid tools like Laqta/,
  /aged 18 and over/,
  /never leave your phone/,
  /^All that is ever sent/,
])('states %s', async statement => {
  await openSettings();

  await pressControl('button', 'Privacy and disclaimer');

  expect(screen.getByText(statement)).toBeOnTheScreen();
});
