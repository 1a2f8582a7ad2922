import { appendExercise } from './appendExercise';
import { createDefaultStrengthItem, createDefaultTabata } from './defaults';
import type { StrengthDefinition, TabataDefinition } from './template';

function buildStrength(itemCount: number): StrengthDefinition {
  const items = Array(itemCount).fill(createDefaultStrengthItem('squat'));
  return { type: 'strength', name: 'Legs', isCircuit: false, items };
}

function buildTabata(exerciseCount: number): TabataDefinition {
  return { ...createDefaultTabata('Tabata'), exerciseIds: Array(exerciseCount).fill('squat') };
}

test('a strength template gets a last item in the default mode of the exercise', () => {
  expect(appendExercise(buildStrength(1), 'plank')).toMatchObject({
    items: [{ exerciseId: 'squat' }, { exerciseId: 'plank', mode: 'time' }],
  });
});

test('a Tabata gets the exercise at the end of its rotation', () => {
  expect(appendExercise(buildTabata(1), 'plank')).toMatchObject({
    exerciseIds: ['squat', 'plank'],
  });
});

describe.each([
  ['strength', buildStrength],
  ['tabata', buildTabata],
])('a %s template', (_type, buildDefinition) => {
  test('accepts a 30th exercise', () => {
    expect(appendExercise(buildDefinition(29), 'squat')).toEqual(buildDefinition(30));
  });

  test('rejects a 31st exercise', () => {
    expect(appendExercise(buildDefinition(30), 'squat')).toBeNull();
  });
});
