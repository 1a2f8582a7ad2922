import { createLongHistoryData } from '@dev/scenarios/longHistoryData';
import { buildRecords, createBackupText } from '@test/support/backupRecords';

import { maxBackupByteCount } from './backupFormat';

test('starts with the header, by which a truncated file is recognized', () => {
  expect(createBackupText()).toMatch(/^{"format":"indoor-workout-planner-backup","version":1,/);
});

test('thirty years of two sessions a day fit the size limit', () => {
  const oneYearText = createBackupText(buildRecords(createLongHistoryData('2027-01-14', 1)));

  expect(Buffer.byteLength(oneYearText) * 30).toBeLessThan(maxBackupByteCount);
});
