import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getStoredSettings } from '@/database/settingsRepository';
import { renderApp } from '@test/support/renderApp';
import { enterText, pressButton, pressControl, waitUntilIdle } from '@test/support/userActions';

const missingKoreanVoice = 'No Korean voice available';

async function openSettings(settings = {}) {
  const app = await renderApp({ settings });
  await pressButton('Settings');
  return app;
}

async function selectGroupOption(groupLabel: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name }));
  await waitUntilIdle();
}

async function openSettingsWithMissingVoice() {
  const app = await openSettings();
  app.services.speech.availability.ko = 'unavailable';
  await selectGroupOption('Voice language', '한국어');
  return app;
}

test.each([
  ['Voice', { isVoiceEnabled: false }],
  ['3-2-1 countdown', { isCountdownEnabled: false }],
  ['Beeps', { isBeepEnabled: true }],
  ['Lower music', { isDuckingEnabled: false }],
  ['Vibration', { isHapticsEnabled: false }],
])('the switch %s stores only %j', async (name, expectedSettings) => {
  const { database } = await openSettings();

  await pressControl('switch', name);

  expect(await getStoredSettings(database)).toEqual(expectedSettings);
});

test.each([
  ['Voice language', '한국어', { voiceLanguage: 'ko' }],
  ['Distance unit', 'mi', { distanceUnit: 'mi' }],
  ['Weight unit', 'lb', { weightUnit: 'lb' }],
  ['Theme', 'Dark', { theme: 'dark' }],
])('%s set to %s stores only %j', async (groupLabel, name, expectedSettings) => {
  const { database } = await openSettings();

  await selectGroupOption(groupLabel, name);

  expect(await getStoredSettings(database)).toEqual(expectedSettings);
});

test('the app language changes at once', async () => {
  await openSettings();

  await selectGroupOption('App language', '한국어');

  expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
});

test('a setting that cannot be saved shows an error and keeps its value', async () => {
  const { services } = await openSettings();
  services.sqlite.setWritesFailing(true);

  await pressControl('switch', 'Voice');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Voice' })).toBeChecked();
});

test('the sample uses the chosen language and speech rate', async () => {
  const { services } = await openSettings({ voiceLanguage: 'ko' });

  await pressButton('Increase Speech rate');
  await pressButton('Play a sample');

  expect(services.speech.utterances).toMatchObject([{ language: 'ko', rate: 1.1 }]);
});

test('with the voice off, only the countdown remains in its group', async () => {
  await openSettings({ isVoiceEnabled: false });

  expect(screen.queryByText(/Voice language|Speech rate|Play a sample/)).not.toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: '3-2-1 countdown' })).toBeOnTheScreen();
});

test('a missing voice leads to the instructions for this platform', async () => {
  await openSettingsWithMissingVoice();

  await pressButton(missingKoreanVoice);

  const expectedStep = Platform.OS === 'ios' ? /Accessibility/ : /Text-to-speech/;
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('a voice that was installed in the background clears the warning', async () => {
  const { services, lockPhone } = await openSettingsWithMissingVoice();

  services.speech.availability.ko = 'available';
  await lockPhone(60);

  expect(screen.queryByRole('button', { name: missingKoreanVoice })).not.toBeOnTheScreen();
});

test('a listed voice that fails to speak the sample counts as missing', async () => {
  const { services, advanceClock } = await openSettings({ voiceLanguage: 'ko' });
  services.speech.result = 'failed';

  await pressButton('Play a sample');
  await advanceClock(3);

  expect(screen.getByRole('button', { name: missingKoreanVoice })).toBeOnTheScreen();
});

test('edited personal speeds appear in their row', async () => {
  await openSettings();

  await pressButton('Your speeds');
  await enterText('Easy running speed', '9,5');
  await pressButton('Save');

  expect(screen.getByText(/Run 9\.5 km\/h/)).toBeOnTheScreen();
});

test.each([
  ['Privacy', /backs up to iCloud/],
  ['Font licenses', /Reserved Font Name Pretendard/],
])('%s opens its text', async (name, expectedText) => {
  await openSettings();

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
