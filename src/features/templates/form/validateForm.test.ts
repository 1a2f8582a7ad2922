import { setIn } from 'formik';

import { getDefaultSettings, type Settings } from '@/domain/settings/settings';
import {
  createDefaultStrengthItem,
  createStage,
  defaultRunIntervals,
} from '@/domain/template/defaults';
import { createI18n } from '@/i18n/createI18n';
import {
  fullBodyTemplate,
  hillRideTemplate,
  longRunTemplate,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';

import { createFormValues } from './createFormValues';
import type { FormValues } from './formValues';
import { validateForm } from './validateForm';

const { t } = createI18n('en');
const metricSettings = getDefaultSettings('en');
const imperialSettings: Settings = { ...metricSettings, distanceUnit: 'mi', weightUnit: 'lb' };

const definitions = {
  strength: fullBodyTemplate.definition,
  running: speedIntervalsTemplate.definition,
  cycling: hillRideTemplate.definition,
  tabata: tabataTemplate.definition,
};

function listErrors(values: FormValues, settings = metricSettings) {
  return Object.values(validateForm(t, values, settings).errors);
}

function createEditedValues(type: keyof typeof definitions, path: string, input: unknown) {
  return setIn(createFormValues(definitions[type]), path, input);
}

test.each([...Object.values(definitions), longRunTemplate.definition])(
  '$name, opened in miles and pounds, keeps every stored value',
  (definition) => {
    const validation = validateForm(t, createFormValues(definition), imperialSettings);

    expect(validation).toEqual({ definition, errors: {} });
  },
);

describe.each([
  ['strength', 'items.0.repCount', ['1', '200'], ['0', '201', '1.5', ''], 'Reps in Squats'],
  ['strength', 'items.3.durationSec', ['5', '3600'], ['4', '3601'], 'Time in Side plank'],
  ['strength', 'items.1.setCount', ['1', '20'], ['0', '21'], 'Sets in Push-ups'],
  ['strength', 'items.1.restSec', ['0', '600'], ['-1', '601'], 'Rest in Push-ups'],
  ['strength', 'items.2.weightKg', ['', '0,1', '200'], ['0', '200.1'], 'Weight in Biceps curls'],
  ['running', 'cooldown.inclinePct', ['0', '15'], ['-1', '15.1'], 'Incline in Cooldown'],
  ['running', 'groups.0.repeatCount', ['1', '30'], ['0', '31'], 'Repeats in Group 1'],
  ['cycling', 'warmup.cadenceRpm', ['', '30', '200'], ['29', '201'], 'Cadence in Warm-up'],
  ['tabata', 'workSec', ['5', '3600'], ['4', '3601'], 'Work'],
  ['tabata', 'restSec', ['0', '600'], ['601'], 'Rest'],
  ['tabata', 'roundCount', ['1', '30'], ['0', '31'], 'Rounds'],
  ['tabata', 'setCount', ['1', '20'], ['0', '21'], 'Sets'],
  ['tabata', 'setRestSec', ['0', '600'], ['601'], 'Set rest'],
  ['tabata', 'name', ['A', ` ${'💪'.repeat(40)} `], [' ', 'a'.repeat(41)], 'the name'],
] as const)('%s %s', (type, path, validTexts, invalidTexts, expectedSubject) => {
  test.each(validTexts)('accepts "%s"', (text) => {
    expect(listErrors(createEditedValues(type, path, text))).toEqual([]);
  });

  test.each(invalidTexts)('rejects "%s"', (text) => {
    expect(listErrors(createEditedValues(type, path, text))).toEqual([
      `To save, fix ${expectedSubject}.`,
    ]);
  });
});

test.each([
  ['0.5', 1],
  ['0.6', 0],
  ['15.5', 0],
  ['15.6', 1],
])('%s mph gives %d errors', (text, expectedErrorCount) => {
  const values = createEditedValues('running', 'warmup.speedKmh', { text, unit: 'mi' });

  expect(listErrors(values, imperialSettings)).toHaveLength(expectedErrorCount);
});

test('ignores invalid text in the mode that an item does not use', () => {
  expect(listErrors(createEditedValues('strength', 'items.0.durationSec', ''))).toEqual([]);
});

test('gives no definition to total while a number is invalid', () => {
  const values = createEditedValues('tabata', 'workSec', '');

  expect(validateForm(t, values, metricSettings).definition).toBeNull();
});

test.each([
  [0, ['To save, add an exercise.']],
  [30, []],
  [31, ['A template holds up to 30 exercises.']],
])('%d strength items give the errors %j', (itemCount, expectedErrors) => {
  const items = Array(itemCount).fill(createDefaultStrengthItem('squat'));
  const values = createFormValues({ type: 'strength', name: 'Legs', isCircuit: false, items });

  expect(listErrors(values)).toEqual(expectedErrors);
});

test.each([
  [4, []],
  [5, ['To save, shorten it to 4 hours or less.']],
])('a run of %d hours gives the errors %j', (hourCount, expectedErrors) => {
  const interval = { ...defaultRunIntervals.steady, durationSec: 3600 };
  const stages = [createStage('group', [interval], hourCount)];
  const values = createFormValues({ type: 'running', name: 'Long run', stages });

  expect(listErrors(values)).toEqual(expectedErrors);
});
