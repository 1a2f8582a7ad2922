import { getProgramPosition, workoutsPerWeek, type Program } from '@/domain/program/program';
import { useTranslation } from '@/i18n/TranslationProvider';

/** "Week 3 · run 2 of 3". */
export function useProgramPositionText(program: Program, workoutIndex: number): string {
  const { t } = useTranslation();
  return t(`programs.position.${program.type}`, {
    ...getProgramPosition(workoutIndex),
    workoutsPerWeek,
  });
}
