import type { ExerciseId } from '@/domain/exercise/exercise';

import type { Demonstration } from '../demonstration';
import { bentOverRow } from './bentOverRow';
import { bicepsCurl } from './bicepsCurl';
import { burpee } from './burpee';
import { chairDip } from './chairDip';
import { crunch } from './crunch';
import { gluteBridge } from './gluteBridge';
import { highKnees } from './highKnees';
import { jumpingJack } from './jumpingJack';
import { lunge } from './lunge';
import { plank } from './plank';
import { pushUp } from './pushUp';
import { pushUpWithRotation } from './pushUpWithRotation';
import { romanianDeadlift } from './romanianDeadlift';
import { shoulderPress } from './shoulderPress';
import { sidePlank } from './sidePlank';
import { squat } from './squat';
import { stepUp } from './stepUp';
import { wallSit } from './wallSit';

export const demonstrations: Record<ExerciseId, Demonstration> = {
  squat,
  lunge,
  gluteBridge,
  wallSit,
  stepUp,
  pushUp,
  pushUpWithRotation,
  chairDip,
  crunch,
  plank,
  sidePlank,
  jumpingJack,
  highKnees,
  burpee,
  bicepsCurl,
  shoulderPress,
  bentOverRow,
  romanianDeadlift,
};
