import { screen } from '@testing-library/react-native';
import { actAndFlush, pressControl, renderDriverApp } from '../../test/helpers/renderApp';
import { updateSettings } from '../redux/settingsSlice';

test('switches to Arabic and right-to-left without leaving the screen', async () => {
  const { store } = await renderDriverApp();
  await pressControl('tab', 'Rules');

  await actAndFlush(() => store.dispatch(updateSettings({ language: 'ar' })));

  expect(screen.getByText('أقصى وقت للوصول للراكب')).toHaveStyle({ writingDirection: 'rtl' });
});

test('applies the dark appearance', async () => {
  const { store } = await renderDriverApp();

  await actAndFlush(() => store.dispatch(updateSettings({ appearance: 'dark' })));

  expect(screen.getByText('Running')).toHaveStyle({ color: '#FFFFFF' });
});
