import { test } from '../support/screenshotTest';
import { importZwoFixture } from '../support/zwoImport';

test.beforeEach(async ({ openApp, openTab }) => {
  await openApp('sample');
  await openTab('Workout');
});

test('import of a run', async ({ page, t, pressButton, captureState }) => {
  const speedInput = page.getByRole('textbox', { name: t('zwo.referenceSpeed.field') });
  await importZwoFixture(page, t, 'hillRun');
  await captureState('zwo-reference-speed');

  await speedInput.fill('30');
  await speedInput.blur();
  await captureState('zwo-invalid-speed');

  await speedInput.fill('12');
  await pressButton(t('zwo.referenceSpeed.review'));
  await captureState('zwo-review');
});

test('files that need attention', async ({ page, t, pressButton, captureState }) => {
  await importZwoFixture(page, t, 'unknownStep');
  await captureState('zwo-failed');

  await pressButton(t('common.close'));
  await importZwoFixture(page, t, 'undeclaredUnitRun');
  await captureState('zwo-undeclared-unit');
});
