/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '@test/support/fakeServices';
import { boundaryDays, setTimeZone, timeZones } from '@test/support/timeZones';

import { ServicesContext } from './ServicesContext';
import { useToday } from './useToday';

const hourMs = 3_600_000;

/** `localTime` has no offset, so it is read in the current time zone. */
async function renderToday(localTime: string) {
  const services = await createFakeServices({ nowMs: Date.parse(localTime) });
  const { result } = renderHook(useToday, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const advanceClockBy = (durationMs: number) => act(() => services.clock.advanceBy(durationMs));
  return { result, services, advanceClockBy };
}

describe.each(timeZones)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(boundaryDays)('changes at midnight after $name', async ({ date, nextDate }) => {
    const { result, advanceClockBy } = await renderToday(`${date}T23:59:59`);
    expect(result.current).toBe(date);

    await advanceClockBy(1000);

    expect(result.current).toBe(nextDate);
  });
});

test.each([
  ['America/New_York', '2027-03-14', 23, '2027-03-15'],
  ['America/New_York', '2027-11-07', 25, '2027-11-08'],
  ['Pacific/Auckland', '2027-09-26', 23, '2027-09-27'],
  ['Pacific/Auckland', '2027-04-04', 25, '2027-04-05'],
])('in %s, %s lasts %i hours', async (timeZone, date, hourCount, nextDate) => {
  setTimeZone(timeZone);
  const { result, advanceClockBy } = await renderToday(`${date}T00:00:00`);

  await advanceClockBy(hourCount * hourMs - 1);
  expect(result.current).toBe(date);

  await advanceClockBy(1);
  expect(result.current).toBe(nextDate);
});

test('changes at every following midnight', async () => {
  const { result, advanceClockBy } = await renderToday('2027-01-14T09:00:00');

  await advanceClockBy(24 * hourMs);
  await advanceClockBy(24 * hourMs);

  expect(result.current).toBe('2027-01-16');
});

test('changes on return to the foreground after sleeping through midnight', async () => {
  const { result, services } = await renderToday('2027-01-14T23:00:00');

  act(() => services.appState.setForeground(false));
  services.clock.shiftWallClockBy(8 * hourMs);
  act(() => services.appState.setForeground(true));

  expect(result.current).toBe('2027-01-15');
});

test('follows a time zone change on return to the foreground', async () => {
  setTimeZone('Asia/Seoul');
  const { result, services } = await renderToday('2027-01-11T06:30:00');

  act(() => services.appState.setForeground(false));
  setTimeZone('America/New_York');
  act(() => services.appState.setForeground(true));

  expect(result.current).toBe('2027-01-10');
});
