import fc from 'fast-check';

import { expandStages } from '@/domain/template/stage';
import { templateDefinitionSchema } from '@/domain/template/templateSchema';
import { createSteadyXml, createZwoBytes, readZwoFixture } from '@test/support/zwoFiles';

import { createCyclingDefinition } from './createCyclingDefinition';
import { createRunningDefinition } from './createRunningDefinition';
import { parseZwo } from './parseZwo';

const parameters = { seed: 20270114, numRuns: 2000 };
const fixtures = ['thresholdRide', 'irregularRide', 'hillRun', 'undeclaredUnitRun'].map(
  readZwoFixture,
);

function importBytes(bytes: Uint8Array) {
  const parsed = parseZwo(bytes, 'workout.zwo');
  if (parsed.value === null) return parsed;
  if (parsed.value.sport === 'cycling') return createCyclingDefinition(parsed.value);
  return createRunningDefinition(parsed.value, {
    referenceSpeedKmh: 12,
    distanceUnit: 'mi',
    assumedLengthUnit: 'metres',
  });
}

function expectValidTemplateOrProblem(bytes: Uint8Array) {
  const { value, problem } = importBytes(bytes);
  if (value === null) expect(problem.code).toEqual(expect.any(String));
  else expect(templateDefinitionSchema.parse(value)).toEqual(value);
}

test('a file with mutated bytes gives a valid template or a typed problem', () => {
  const mutation = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(8),
    insertedBytes: fc.uint8Array({ maxLength: 3 }),
  });
  const mutations = fc.array(mutation, { minLength: 1, maxLength: 3 });

  const property = fc.property(fc.constantFrom(...fixtures), mutations, (fixture, edits) => {
    const bytes = [...fixture];
    for (const { offset, deleteCount, insertedBytes } of edits) {
      bytes.splice(offset % bytes.length, deleteCount, ...insertedBytes);
    }
    expectValidTemplateOrProblem(Uint8Array.from(bytes));
  });

  fc.assert(property, parameters);
});

test('a file with mutated attribute values gives a valid template or a typed problem', () => {
  const attributeValue = fc.oneof(
    fc.double(),
    fc.nat(40),
    fc.nat(80_000).map((value) => value / 10),
    fc.string(),
  );
  const replacements = fc.sparseArray(attributeValue, { maxLength: 24, maxNumElements: 4 });

  const property = fc.property(fc.constantFrom(...fixtures), replacements, (fixture, values) => {
    const remainingValues = [...values];
    const xml = new TextDecoder()
      .decode(fixture)
      .replace(/="([^"]*)"/g, (_, original) => `="${remainingValues.shift() ?? original}"`);
    expectValidTemplateOrProblem(new TextEncoder().encode(xml));
  });

  fc.assert(property, parameters);
});

test('a file that is truncated at any byte is rejected', () => {
  const bytes = readZwoFixture('thresholdRide');

  for (let byteCount = 0; byteCount <= bytes.lastIndexOf('>'.charCodeAt(0)); byteCount += 1) {
    expect(importBytes(bytes.slice(0, byteCount)).value).toBeNull();
  }
});

test('folded stages play the steps of the file in their order', () => {
  const step = fc.constantFrom(
    { durationSec: 10, power: 0.5, effort: 'easy' },
    { durationSec: 30, power: 0.5, effort: 'easy' },
    { durationSec: 30, power: 1, effort: 'hard' },
    { durationSec: 20, power: 1.5, effort: 'sprint' },
  );
  const stepList = fc.array(step, { minLength: 1, maxLength: 45, size: 'max' });

  const property = fc.property(stepList, (steps) => {
    const xml = steps.map(({ durationSec, power }) => createSteadyXml(durationSec, power)).join('');

    const { value } = importBytes(createZwoBytes(xml));

    expect(expandStages(value!.stages)).toMatchObject(
      steps.map(({ durationSec, effort }) => ({ interval: { durationSec, effort } })),
    );
  });

  fc.assert(property, { ...parameters, numRuns: 300 });
});
