import { exerciseIds } from './exercise';
import { emptyExerciseFilter, filterExercises, type ExerciseFilter } from './filterExercises';

function listMatchingIds(filter: Partial<ExerciseFilter>) {
  return filterExercises({ ...emptyExerciseFilter, ...filter }).map((exercise) => exercise.id);
}

function listExcludedIds(filter: Partial<ExerciseFilter>) {
  return exerciseIds.filter((id) => !listMatchingIds(filter).includes(id));
}

test('the empty filter matches all 18 exercises', () => {
  expect(listMatchingIds({})).toHaveLength(18);
});

test('a body area matches only its exercises', () => {
  expect(listMatchingIds({ bodyArea: 'core' })).toEqual(['crunch', 'plank', 'sidePlank']);
});

test('excludesJumping removes the exercises that leave the floor', () => {
  expect(listExcludedIds({ excludesJumping: true })).toEqual([
    'jumpingJack',
    'highKnees',
    'burpee',
  ]);
});

test('excludesEquipment removes the exercises with a step, a chair or dumbbells', () => {
  expect(listExcludedIds({ excludesEquipment: true })).toEqual([
    'stepUp',
    'chairDip',
    'bicepsCurl',
    'shoulderPress',
    'bentOverRow',
    'romanianDeadlift',
  ]);
});

test('filters combine', () => {
  expect(listMatchingIds({ bodyArea: 'upperBody', excludesEquipment: true })).toEqual([
    'pushUp',
    'pushUpWithRotation',
  ]);
});
