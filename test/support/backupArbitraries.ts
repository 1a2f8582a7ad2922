import fc from 'fast-check';

import type { BackupRecords } from '@/domain/backup/backup';
import { addDaysToDate } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import type { Session } from '@/domain/session/session';
import type { Template } from '@/domain/template/template';
import { fitTemplateName, isValidTemplateName } from '@/domain/template/templateName';
import { sampleTemplates } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';

import { completeRecords } from './backupRecords';

// IDs and update times come from small ranges, so that two generated data sets often conflict.
const id = fc.constantFrom('a', 'b', 'c', 'd');
const updatedAt = fc.integer({ min: 1, max: 3 });
const date = fc.nat(800).map((dayOffset) => addDaysToDate('2027-01-01', dayOffset));
// sql.js truncates text at NUL, which no keyboard can enter.
const text = fc.string({ unit: 'binary' }).filter((value) => !value.includes('\0'));
const positiveNumber = fc.double({ min: 0.01, max: 200, noNaN: true });

function createListArbitrary<Item extends { id: string }>(item: fc.Arbitrary<Item>) {
  return fc.uniqueArray(item, { selector: (record) => record.id, minLength: 1, maxLength: 4 });
}

const template = fc
  .record({
    base: fc.constantFrom(...sampleTemplates, ...completeRecords.templates),
    name: text.map((value) => fitTemplateName(value)).filter(isValidTemplateName),
    id,
    updatedAt,
    isDeleted: fc.boolean(),
  })
  .map(({ base, name, ...fields }) => ({
    ...base,
    ...fields,
    definition: { ...base.definition, name },
  }));

function createSessionArbitrary(templates: Template[]) {
  return fc
    .record({
      source: fc.constantFrom(...templates),
      localDate: date,
      result: fc.record({ isCompleted: fc.boolean(), actualWeightKg: fc.option(positiveNumber) }),
      id,
      updatedAt,
      note: fc.option(text),
      distanceKm: fc.option(positiveNumber),
    })
    .map(({ source, result, ...fields }) => {
      const session = buildSession(source, fields.localDate);
      const segments = session.segments.map((segment) => ({ ...segment, ...result }));
      return { ...session, ...fields, segments };
    });
}

function createEntriesArbitrary(templates: Template[], sessions: Session[]) {
  const entry = fc
    .record({
      source: fc.constantFrom(...templates),
      id,
      updatedAt,
      date,
      slot: fc.constantFrom(...slots),
    })
    .map(({ source, ...fields }) => ({ ...buildPlanEntry(source, fields.date), ...fields }));
  return fc
    .tuple(createListArbitrary(entry), fc.shuffledSubarray(sessions))
    .map(([entries, linkedSessions]) =>
      entries.map((item, index) => ({ ...item, sessionId: linkedSessions[index]?.id ?? null })),
    );
}

/** Valid records with arbitrary text, real numbers and plan links. */
export const recordsArbitrary: fc.Arbitrary<BackupRecords> = createListArbitrary(template).chain(
  (templates) =>
    createListArbitrary(createSessionArbitrary(templates)).chain((sessions) =>
      fc
        .record({
          planEntries: createEntriesArbitrary(templates, sessions),
          settings: fc.subarray(completeRecords.settings),
        })
        .map((records) => ({ ...completeRecords, ...records, templates, sessions })),
    ),
);
