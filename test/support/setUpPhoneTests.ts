import { act } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, TextInput } from 'react-native';
import { toast } from 'sonner-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList renders no rows without a measured size. Its own jestSetup file supplies the same
// sizes, but in version 2.0.2 it also makes the FlashList export undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The preset's default window is 750 pt wide, with text at 200 %.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// React Native provides these globals, but its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

// React Native's TextInput mock omits this method.
TextInput.prototype.setSelection = jest.fn();

// The test renderer gives views no native tag, so every sortable list would log this warning.
const missingScrollTagWarning = 'animatedRef is not initialized in useScrollOffset';
const logWarning = console.warn;
jest.spyOn(console, 'warn').mockImplementation((...values) => {
  if (!format(...values).includes(missingScrollTagWarning)) logWarning(...values);
});

let consoleErrors: string[] = [];

beforeEach(() => {
  consoleErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    consoleErrors.push(format(...values));
  });
});

afterEach(async () => {
  // The toast store is a module singleton, so a toast would appear in the next test.
  await act(async () => void toast.dismiss());
  expect(consoleErrors).toEqual([]);
});
