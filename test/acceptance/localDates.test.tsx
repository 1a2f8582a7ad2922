/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { hillRideTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/timeZones';
import { openTab, pressButton } from '@test/support/userActions';

const monday = '2027-01-11';
const daySec = 24 * 3600;

/** Quick-starts the 28-minute ride that is planned for Monday in Seoul, and saves it. */
async function completeMondayRide(startTime: string) {
  setTimeZone('Asia/Seoul');
  const app = await renderApp({
    nowMs: Date.parse(`${monday}T${startTime}`),
    templates: [hillRideTemplate],
    planEntries: [buildPlanEntry(hillRideTemplate, monday)],
  });
  await pressButton('Quick start Hill ride');
  await app.lockPhone(30 * 60);
  await pressButton('Save');
  return app;
}

function getLastSessionRow() {
  return screen.getByRole('button', { name: 'Hill ride, 28:00' });
}

test('a session at 06:30 on Monday in Seoul stays on Monday in New York', async () => {
  const app = await completeMondayRide('06:30');

  setTimeZone('America/New_York');
  await app.restartApp(3 * daySec);

  expect(getLastSessionRow()).toHaveTextContent(/Mon/);
});

test('a session that starts at 23:50 and is saved at 00:20 belongs to the first day', async () => {
  await completeMondayRide('23:50');

  expect(getLastSessionRow()).toHaveTextContent(/Yesterday/);
  await openTab('Plan');
  expect(screen.getByRole('button', { name: /January 11,.*All done$/ })).toBeOnTheScreen();
});
