import { AppState, type AppStateStatus } from 'react-native';

import { deviceAppState } from './deviceAppState';

function listReportedChanges(statuses: AppStateStatus[]) {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  deviceAppState.subscribe((isForeground) => changes.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const status of statuses) {
    AppState.currentState = status;
    handleChange(status);
  }
  return changes;
}

test('treats inactive as foreground', () => {
  expect(listReportedChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(listReportedChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});
