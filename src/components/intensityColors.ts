import type { Intensity } from '@/domain/template/segment';
import type { ColorName } from '@/ui/tokens';

export const intensityColors: Record<Intensity, ColorName> = {
  rest: 'intensityRest',
  easy: 'intensityEasy',
  moderate: 'intensityModerate',
  hard: 'intensityHard',
  sprint: 'intensitySprint',
};
