import { act } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

/** Replaces the idle queue with one that never runs, and returns the IDs of its callbacks. */
function holdIdleCallbacks() {
  const pendingIds = new Set<number>();
  let lastId = 0;
  globalThis.requestIdleCallback = () => {
    lastId += 1;
    pendingIds.add(lastId);
    return lastId;
  };
  globalThis.cancelIdleCallback = (callbackId) => pendingIds.delete(callbackId);
  return pendingIds;
}

function waitForPreloading() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

test('preloading after launch schedules one module at a time', async () => {
  const pendingIds = holdIdleCallbacks();

  await renderApp();
  await waitForPreloading();

  expect(pendingIds.size).toBe(1);
});

test('preloading stops when a workout starts', async () => {
  const pendingIds = holdIdleCallbacks();
  await renderApp();
  await waitForPreloading();

  await pressButton('Start Classic Tabata');

  expect(pendingIds.size).toBe(0);
});

test('preloading does not begin during a workout that starts right after launch', async () => {
  const pendingIds = holdIdleCallbacks();
  await renderApp();

  await pressButton('Start Classic Tabata');
  await waitForPreloading();

  expect(pendingIds.size).toBe(0);
});
