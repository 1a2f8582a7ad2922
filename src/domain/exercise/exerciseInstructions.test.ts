import { exerciseIds } from './exercise';
import { exerciseInstructions } from './exerciseInstructions';

test.each(exerciseIds)('%s has three to five steps', (exerciseId) => {
  expect([3, 4, 5]).toContain(exerciseInstructions[exerciseId].steps.length);
});

test.each(exerciseIds)('%s has each text in both languages', (exerciseId) => {
  const { steps, commonMistake, easierVariant } = exerciseInstructions[exerciseId];

  for (const { en, ko } of [...steps, commonMistake, easierVariant]) {
    expect(en).toMatch(/^[A-Z][^가-힣]+\.$/);
    expect(ko).toMatch(/^[^a-z]+요\.$/i);
  }
});

test.each(['lunge', 'stepUp', 'pushUpWithRotation', 'highKnees'] as const)(
  'the last step of the alternating exercise %s defines one repetition',
  (exerciseId) => {
    expect(exerciseInstructions[exerciseId].steps.at(-1)).toEqual({
      en: expect.stringContaining('counts as one rep'),
      ko: expect.stringContaining('1회'),
    });
  },
);
