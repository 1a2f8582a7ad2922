import type { ExerciseId, ExerciseMode } from '@/domain/exercise/exercise';
import type { Stage } from '@/domain/template/stage';
import type {
  CycleInterval,
  RunInterval,
  TabataDefinition,
  Template,
  TemplateType,
} from '@/domain/template/template';

import type { Table } from './table';

export interface TemplateRow extends Omit<Template, 'definition'> {
  name: string;
  type: TemplateType;
  isCircuit: boolean;
}

/** A child row is identified by its template and its position. */
interface ChildKey {
  templateId: string;
  sortOrder: number;
}

export interface IntervalKey extends ChildKey {
  stageSortOrder: number;
}

export interface StrengthItemRow extends ChildKey {
  exerciseId: ExerciseId;
  mode: ExerciseMode;
  repCount: number | null;
  durationSec: number | null;
  setCount: number;
  restSec: number;
  weightKg: number | null;
}

export type StageRow = ChildKey & Omit<Stage, 'intervals'>;

type TabataConfigRow = Omit<TabataDefinition, 'type' | 'name' | 'exerciseIds'> & {
  templateId: string;
};

const childKeyColumns = { templateId: 'template_id', sortOrder: 'sort_order' };

const intervalColumns = {
  ...childKeyColumns,
  stageSortOrder: 'stage_sort_order',
  role: 'role',
  durationSec: 'duration_sec',
};

export const templatesTable: Table<TemplateRow> = {
  name: 'templates',
  columns: {
    id: 'id',
    name: 'name',
    type: 'type',
    isCircuit: 'is_circuit',
    enrollmentId: 'enrollment_id',
    isDeleted: 'is_deleted',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  booleanFields: ['isCircuit', 'isDeleted'],
};

export const strengthItemsTable: Table<StrengthItemRow> = {
  name: 'strength_items',
  columns: {
    ...childKeyColumns,
    exerciseId: 'exercise_id',
    mode: 'mode',
    repCount: 'rep_count',
    durationSec: 'duration_sec',
    setCount: 'set_count',
    restSec: 'rest_sec',
    weightKg: 'weight_kg',
  },
};

export const stagesTable: Table<StageRow> = {
  name: 'stages',
  columns: {
    ...childKeyColumns,
    kind: 'kind',
    repeatCount: 'repeat_count',
    skipLastRecovery: 'skip_last_recovery',
  },
  booleanFields: ['skipLastRecovery'],
};

export const runIntervalsTable: Table<IntervalKey & RunInterval> = {
  name: 'run_intervals',
  columns: { ...intervalColumns, speedKmh: 'speed_kmh', inclinePct: 'incline_pct' },
};

export const cycleIntervalsTable: Table<IntervalKey & CycleInterval> = {
  name: 'cycle_intervals',
  columns: { ...intervalColumns, effort: 'effort', cadenceRpm: 'cadence_rpm' },
};

export const tabataConfigsTable: Table<TabataConfigRow> = {
  name: 'tabata_configs',
  columns: {
    templateId: 'template_id',
    workSec: 'work_sec',
    restSec: 'rest_sec',
    roundCount: 'round_count',
    setCount: 'set_count',
    setRestSec: 'set_rest_sec',
  },
};

export const tabataExercisesTable: Table<ChildKey & { exerciseId: ExerciseId }> = {
  name: 'tabata_exercises',
  columns: { ...childKeyColumns, exerciseId: 'exercise_id' },
};
