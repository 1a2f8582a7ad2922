import { z } from 'zod';

import type { Backup, StoredSetting } from '@/domain/backup/backup';
import { exerciseIds } from '@/domain/exercise/exercise';
import { listWeekdays } from '@/domain/plan/localDate';
import { slots, type PlanEntry } from '@/domain/plan/planEntry';
import { programIds, type Enrollment } from '@/domain/program/enrollment';
import {
  perceivedEffortRange,
  sessionStatuses,
  type Session,
  type SessionItem,
  type SessionSegment,
} from '@/domain/session/session';
import { settingsSchema } from '@/domain/settings/settingsSchema';
import { templateLimits } from '@/domain/template/limits';
import { intensities, segmentKinds } from '@/domain/template/segment';
import { templateTypes, type Template } from '@/domain/template/template';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';
import { isInRange } from '@/domain/units/numbers';

// The limits are those of the database, not those of the forms: a backup that the app wrote must
// always be restorable.

/** A missing field means null. */
function makeNullable<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null);
}

const id = z.string().min(1);
const timestamp = z.int().min(Date.UTC(1900, 0)).max(Date.UTC(9999, 0));
const nonNegativeInteger = z.int().nonnegative();
const nullableId = makeNullable(id);
const nullableNonNegativeInteger = makeNullable(nonNegativeInteger);
const nullablePositiveInteger = makeNullable(z.int().positive());
const nullableNonNegativeNumber = makeNullable(z.number().nonnegative());
const nullablePositiveNumber = makeNullable(z.number().positive());

const templateSchema: z.ZodType<Template> = z.object({
  id,
  definition: templateDefinitionSchema,
  createdAt: timestamp,
  updatedAt: timestamp,
  isDeleted: z.boolean(),
  enrollmentId: nullableId,
});

const planEntrySchema: z.ZodType<PlanEntry> = z
  .object({
    id,
    date: z.iso.date(),
    slot: z.enum(slots),
    templateId: id,
    sortOrder: nonNegativeInteger,
    sessionId: nullableId,
    seriesId: nullableId,
    enrollmentId: nullableId,
    programWorkoutIndex: nullableNonNegativeInteger,
    isSkipped: z.boolean(),
    updatedAt: timestamp,
  })
  .refine((entry) => (entry.enrollmentId === null) === (entry.programWorkoutIndex === null), {
    error: 'enrollmentId and programWorkoutIndex must both be null or both be set',
    path: ['programWorkoutIndex'],
  });

const sessionItemSchema: z.ZodType<SessionItem> = z.object({
  label: z.string(),
  plannedSec: nullableNonNegativeInteger,
  plannedRepCount: nullablePositiveInteger,
  actualSec: nonNegativeInteger,
  completedSetCount: nonNegativeInteger,
  isSkipped: z.boolean(),
});

const sessionSegmentSchema: z.ZodType<SessionSegment> = z.object({
  itemIndex: nonNegativeInteger,
  kind: z.enum(segmentKinds),
  intensity: z.enum(intensities),
  exerciseId: makeNullable(z.enum(exerciseIds)),
  isCompleted: z.boolean(),
  plannedSec: nonNegativeInteger,
  actualSec: nonNegativeInteger,
  longestAttemptSec: nonNegativeInteger,
  plannedRepCount: nullablePositiveInteger,
  actualRepCount: nullableNonNegativeInteger,
  plannedWeightKg: nullablePositiveNumber,
  actualWeightKg: nullablePositiveNumber,
  plannedSpeedKmh: nullablePositiveNumber,
  actualSpeedKmh: nullablePositiveNumber,
  plannedInclinePct: nullableNonNegativeNumber,
  actualInclinePct: nullableNonNegativeNumber,
  cadenceRpm: nullablePositiveInteger,
});

const sessionSchema: z.ZodType<Session> = z
  .object({
    id,
    templateId: nullableId,
    templateName: z
      .string()
      .refine((name) => isInRange([...name].length, templateLimits.nameLength)),
    type: z.enum(templateTypes),
    localDate: z.iso.date(),
    startedAt: timestamp,
    endedAt: timestamp,
    updatedAt: timestamp,
    activeSec: nonNegativeInteger,
    status: z.enum(sessionStatuses),
    perceivedEffort: makeNullable(
      z.int().min(perceivedEffortRange.min).max(perceivedEffortRange.max),
    ),
    note: makeNullable(z.string()),
    distanceKm: nullableNonNegativeNumber,
    isManualEntry: z.boolean(),
    items: z.array(sessionItemSchema),
    segments: z.array(sessionSegmentSchema),
  })
  .refine((session) => session.endedAt >= session.startedAt, {
    error: 'endedAt must not be before startedAt',
    path: ['endedAt'],
  });

const enrollmentSchema: z.ZodType<Enrollment> = z.object({
  id,
  programId: z.enum(programIds),
  weekdays: z
    .array(z.literal(listWeekdays(0)))
    .min(1)
    .max(7),
  slot: z.enum(slots),
  hasLeft: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const storedSettingSchema: z.ZodType<StoredSetting> = z
  .object({ id: settingsSchema.keyof(), value: z.unknown(), updatedAt: timestamp })
  .refine((setting) => settingsSchema.shape[setting.id].safeParse(setting.value).success, {
    error: 'value must be valid for the setting that id names',
    path: ['value'],
  });

export const backupSchema: z.ZodType<Backup> = z.object({
  createdAt: timestamp,
  templates: z.array(templateSchema),
  planEntries: z.array(planEntrySchema),
  sessions: z.array(sessionSchema),
  enrollments: z.array(enrollmentSchema),
  settings: z.array(storedSettingSchema),
});
