import { act, screen } from '@testing-library/react-native';

import { renderApp, renderAppWithServices } from '@test/support/renderApp';
import { createTestDatabase } from '@test/support/testDatabase';
import { openTab, waitUntilIdle } from '@test/support/userActions';

test('opens on the Coach tab', async () => {
  await renderApp();

  expect(screen.getByRole(/tab|button/, { name: 'Coach', selected: true })).toBeOnTheScreen();
});

test('hides the splash screen after start-up', async () => {
  const { services } = await renderApp();

  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('keeps the splash screen until the first screen has its content', async () => {
  const { services } = await createTestDatabase();
  const connection = await services.sqlite.openConnection();
  let resolveConnection;
  services.sqlite.openConnection = () => new Promise((resolve) => (resolveConnection = resolve));
  services.hideSplashScreen.mockImplementation(
    () => screen.queryByRole('button', { name: 'Start Classic Tabata' }) !== null,
  );
  await renderAppWithServices(services);
  await act(async () => resolveConnection(connection));
  await waitUntilIdle();

  expect(services.hideSplashScreen).toHaveNthReturnedWith(1, true);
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
