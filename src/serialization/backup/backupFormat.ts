/** The first fields of every backup file. */
export const backupHeader = { format: 'indoor-workout-planner-backup', version: 1 } as const;

export const maxBackupMegabyteCount = 100;
export const maxBackupByteCount = maxBackupMegabyteCount * 1_000_000;
