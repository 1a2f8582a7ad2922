import type { ExerciseId, ExerciseInstructions } from './exercise';
import { cardioInstructions } from './instructions/cardio';
import { coreInstructions } from './instructions/core';
import { legInstructions } from './instructions/legs';
import { upperBodyInstructions } from './instructions/upperBody';

export const exerciseInstructions: Record<ExerciseId, ExerciseInstructions> = {
  ...legInstructions,
  ...upperBodyInstructions,
  ...coreInstructions,
  ...cardioInstructions,
};
