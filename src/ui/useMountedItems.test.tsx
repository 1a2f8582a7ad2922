import { act, renderHook } from '@testing-library/react-native';

import { useMountedItems } from './useMountedItems';

const items = ['a', 'b', 'c', 'd', 'e'];

test('the first render has one batch', () => {
  const { result } = renderHook(() => useMountedItems(items, 2));

  expect(result.current).toEqual(['a', 'b']);
});

test('each frame adds a batch', async () => {
  const { result } = renderHook(() => useMountedItems(items, 2));

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(result.current).toEqual(['a', 'b', 'c', 'd']);
});
