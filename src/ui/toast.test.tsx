import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { renderApp } from '@test/support/renderApp';
import { waitUntilIdle } from '@test/support/userActions';

import { showToast } from './toast';

beforeEach(async () => {
  await renderApp();
  await act(async () => showToast('Saved'));
  await waitUntilIdle();
});

test('a toast is announced explicitly on iOS only', () => {
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.select({ ios: [['Saved']], android: [] }),
  );
});

test('a toast is not in the overlay that is modal for VoiceOver', () => {
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.root.findAllByType(FullWindowOverlay)).toHaveLength(0);
});
