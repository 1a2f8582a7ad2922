import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { openTab } from '@test/support/userActions';

test('opens on the Coach tab', async () => {
  await renderApp();

  expect(screen.getByRole(/tab|button/, { name: 'Coach', selected: true })).toBeOnTheScreen();
});

test('hides the splash screen after start-up', async () => {
  const { services } = await renderApp();

  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('uses the device language by default', async () => {
  await renderApp({ language: 'ko' });
  await openTab('운동');

  expect(screen.getByRole('radio', { name: '템플릿' })).toBeChecked();
});

test('prefers the stored language to the device language', async () => {
  await renderApp({ language: 'ko', settings: { appLanguage: 'en' } });
  await openTab('Workout');

  expect(screen.getByRole('radio', { name: 'Templates' })).toBeChecked();
});
