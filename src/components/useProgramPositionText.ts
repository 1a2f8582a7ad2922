import { useTranslation } from 'react-i18next';

import { getProgramPosition, workoutsPerWeek, type Program } from '@/domain/program/program';

/** "Week 3 · run 2 of 3". */
export function useProgramPositionText(program: Program, workoutIndex: number): string {
  const { t } = useTranslation();
  return t(`programs.position.${program.type}`, {
    ...getProgramPosition(workoutIndex),
    workoutsPerWeek,
  });
}
