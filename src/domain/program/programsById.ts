import type { ProgramId } from './enrollment';
import type { Program } from './program';
import { cyclingBase } from './programs/cyclingBase';
import { quietStrength } from './programs/quietStrength';
import { walkToRun } from './programs/walkToRun';

export const programsById: Record<ProgramId, Program> = { walkToRun, quietStrength, cyclingBase };
