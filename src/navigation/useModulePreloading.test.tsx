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

test('preloading after launch schedules one module at a time', async () => {
  const pendingIds = holdIdleCallbacks();

  await renderApp();

  expect(pendingIds.size).toBe(1);
});

test('preloading stops when a workout starts', async () => {
  const pendingIds = holdIdleCallbacks();
  await renderApp();

  await pressButton('Start Classic Tabata');

  expect(pendingIds.size).toBe(0);
});
