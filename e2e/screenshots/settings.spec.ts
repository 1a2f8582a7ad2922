import { test } from '../support/screenshotTest';

test('Settings', async ({ page, t, openApp, pressButton, captureState }) => {
  await openApp();
  await pressButton(t('coach.settings'));
  await captureState('settings-default');

  await page.getByRole('switch', { name: t('settings.voice.enabled') }).click();
  await page.getByRole('switch', { name: t('player.repCounting.title') }).click();
  await captureState('settings-voice-off');
  await captureState('settings-units-and-display', {
    subject: page.getByRole('radiogroup', { name: t('settings.display.language') }),
  });
  await captureState('settings-data-and-about', {
    subject: page.getByRole('button', { name: t('settings.about.fontLicenses') }),
  });

  await pressButton(t('settings.about.privacy'));
  await captureState('settings-privacy');

  await pressButton(t('common.close'));
  await pressButton(t('settings.about.fontLicenses'));
  await captureState('settings-font-licenses');
});

test('Settings without a voice', async ({ t, language, openApp, pressButton, captureState }) => {
  await openApp('no-voice');
  await pressButton(t('coach.settings'));
  await captureState('settings-voice-missing');

  const languageName = t(`settings.voice.languageNames.${language}`);
  await pressButton(t('settings.voice.missing', { language: languageName }));
  await captureState('settings-voice-instructions');
});
