// A released migration never changes, so its limits are literals instead of domain constants.

const templateStatements = [
  `CREATE TABLE enrollments (
    id TEXT PRIMARY KEY,
    program_id TEXT NOT NULL,
    weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
    slot TEXT NOT NULL CHECK (slot IN ('morning', 'afternoon')),
    has_left INTEGER NOT NULL CHECK (has_left IN (0, 1)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE templates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    type TEXT NOT NULL CHECK (type IN ('strength', 'running', 'cycling', 'tabata')),
    is_circuit INTEGER NOT NULL CHECK (is_circuit IN (0, 1)),
    enrollment_id TEXT REFERENCES enrollments (id),
    is_deleted INTEGER NOT NULL CHECK (is_deleted IN (0, 1)),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE strength_items (
    template_id TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 29),
    exercise_id TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('reps', 'time')),
    rep_count INTEGER CHECK (rep_count BETWEEN 1 AND 200),
    duration_sec INTEGER CHECK (duration_sec BETWEEN 5 AND 3600),
    set_count INTEGER NOT NULL CHECK (set_count BETWEEN 1 AND 20),
    rest_sec INTEGER NOT NULL CHECK (rest_sec BETWEEN 0 AND 600),
    weight_kg REAL CHECK (weight_kg > 0 AND weight_kg <= 200),
    CHECK ((mode = 'reps') = (rep_count IS NOT NULL)),
    CHECK ((mode = 'time') = (duration_sec IS NOT NULL)),
    PRIMARY KEY (template_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE stages (
    template_id TEXT NOT NULL REFERENCES templates (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 29),
    kind TEXT NOT NULL CHECK (kind IN ('warmup', 'group', 'cooldown')),
    repeat_count INTEGER NOT NULL CHECK (repeat_count BETWEEN 1 AND 30),
    skip_last_recovery INTEGER NOT NULL CHECK (skip_last_recovery IN (0, 1)),
    CHECK (kind = 'group' OR repeat_count = 1),
    PRIMARY KEY (template_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE run_intervals (
    template_id TEXT NOT NULL,
    stage_sort_order INTEGER NOT NULL,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 5),
    role TEXT NOT NULL CHECK (role IN ('work', 'recovery', 'steady')),
    duration_sec INTEGER NOT NULL CHECK (duration_sec BETWEEN 5 AND 3600),
    speed_kmh REAL NOT NULL CHECK (speed_kmh BETWEEN 0.96 AND 25),
    incline_pct REAL NOT NULL CHECK (incline_pct BETWEEN 0 AND 15),
    PRIMARY KEY (template_id, stage_sort_order, sort_order),
    FOREIGN KEY (template_id, stage_sort_order) REFERENCES stages ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE cycle_intervals (
    template_id TEXT NOT NULL,
    stage_sort_order INTEGER NOT NULL,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 5),
    role TEXT NOT NULL CHECK (role IN ('work', 'recovery', 'steady')),
    duration_sec INTEGER NOT NULL CHECK (duration_sec BETWEEN 5 AND 3600),
    effort TEXT NOT NULL CHECK (effort IN ('easy', 'moderate', 'hard', 'sprint')),
    cadence_rpm INTEGER CHECK (cadence_rpm BETWEEN 30 AND 200),
    PRIMARY KEY (template_id, stage_sort_order, sort_order),
    FOREIGN KEY (template_id, stage_sort_order) REFERENCES stages ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE tabata_configs (
    template_id TEXT PRIMARY KEY REFERENCES templates (id) ON DELETE CASCADE,
    work_sec INTEGER NOT NULL CHECK (work_sec BETWEEN 5 AND 3600),
    rest_sec INTEGER NOT NULL CHECK (rest_sec BETWEEN 0 AND 600),
    round_count INTEGER NOT NULL CHECK (round_count BETWEEN 1 AND 30),
    set_count INTEGER NOT NULL CHECK (set_count BETWEEN 1 AND 20),
    set_rest_sec INTEGER NOT NULL CHECK (set_rest_sec BETWEEN 0 AND 600)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE tabata_exercises (
    template_id TEXT NOT NULL REFERENCES tabata_configs (template_id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL CHECK (sort_order BETWEEN 0 AND 29),
    exercise_id TEXT NOT NULL,
    PRIMARY KEY (template_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
];

const sessionStatements = [
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    template_id TEXT REFERENCES templates (id),
    template_name TEXT NOT NULL CHECK (length(template_name) BETWEEN 1 AND 40),
    type TEXT NOT NULL CHECK (type IN ('strength', 'running', 'cycling', 'tabata')),
    local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL CHECK (ended_at >= started_at),
    updated_at INTEGER NOT NULL,
    active_sec INTEGER NOT NULL CHECK (active_sec >= 0),
    status TEXT NOT NULL CHECK (status IN ('completed', 'partial')),
    perceived_effort INTEGER CHECK (perceived_effort BETWEEN 1 AND 10),
    note TEXT,
    distance_km REAL CHECK (distance_km >= 0),
    is_manual_entry INTEGER NOT NULL CHECK (is_manual_entry IN (0, 1))
  ) STRICT`,
  'CREATE INDEX sessions_by_date ON sessions (local_date, started_at, id)',
  'CREATE INDEX sessions_by_type ON sessions (type, local_date, started_at, id)',
  'CREATE INDEX sessions_by_template ON sessions (template_id, started_at)',
  `CREATE TABLE session_items (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL CHECK (sort_order >= 0),
    label TEXT NOT NULL,
    planned_sec INTEGER CHECK (planned_sec >= 0),
    planned_rep_count INTEGER CHECK (planned_rep_count >= 1),
    actual_sec INTEGER NOT NULL CHECK (actual_sec >= 0),
    completed_set_count INTEGER NOT NULL CHECK (completed_set_count >= 0),
    is_skipped INTEGER NOT NULL CHECK (is_skipped IN (0, 1)),
    PRIMARY KEY (session_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE session_segments (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL CHECK (sort_order >= 0),
    item_index INTEGER NOT NULL CHECK (item_index >= 0),
    kind TEXT NOT NULL CHECK (kind IN ('work', 'rest', 'warmup', 'steady', 'recovery', 'cooldown')),
    intensity TEXT NOT NULL CHECK (intensity IN ('rest', 'easy', 'moderate', 'hard', 'sprint')),
    exercise_id TEXT,
    is_completed INTEGER NOT NULL CHECK (is_completed IN (0, 1)),
    planned_sec INTEGER NOT NULL CHECK (planned_sec >= 0),
    actual_sec INTEGER NOT NULL CHECK (actual_sec >= 0),
    longest_attempt_sec INTEGER NOT NULL CHECK (longest_attempt_sec >= 0),
    planned_rep_count INTEGER CHECK (planned_rep_count >= 1),
    actual_rep_count INTEGER CHECK (actual_rep_count >= 0),
    planned_weight_kg REAL CHECK (planned_weight_kg > 0),
    actual_weight_kg REAL CHECK (actual_weight_kg > 0),
    planned_speed_kmh REAL CHECK (planned_speed_kmh > 0),
    actual_speed_kmh REAL CHECK (actual_speed_kmh > 0),
    planned_incline_pct REAL CHECK (planned_incline_pct >= 0),
    actual_incline_pct REAL CHECK (actual_incline_pct >= 0),
    cadence_rpm INTEGER CHECK (cadence_rpm > 0),
    PRIMARY KEY (session_id, sort_order)
  ) STRICT, WITHOUT ROWID`,
  // Covers the record and trend queries, which would otherwise look up every set in the table.
  `CREATE INDEX session_segments_by_exercise ON session_segments (
    exercise_id, session_id, planned_rep_count, actual_rep_count, actual_weight_kg, longest_attempt_sec
  ) WHERE exercise_id IS NOT NULL AND is_completed = 1`,
];

const planStatements = [
  `CREATE TABLE plan_entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL CHECK (date IS date(date)),
    slot TEXT NOT NULL CHECK (slot IN ('morning', 'afternoon')),
    template_id TEXT NOT NULL REFERENCES templates (id),
    sort_order INTEGER NOT NULL CHECK (sort_order >= 0),
    session_id TEXT UNIQUE REFERENCES sessions (id) ON DELETE SET NULL,
    series_id TEXT,
    enrollment_id TEXT REFERENCES enrollments (id),
    program_workout_index INTEGER CHECK (program_workout_index >= 0),
    is_skipped INTEGER NOT NULL CHECK (is_skipped IN (0, 1)),
    updated_at INTEGER NOT NULL,
    CHECK ((enrollment_id IS NULL) = (program_workout_index IS NULL))
  ) STRICT`,
  'CREATE INDEX plan_entries_by_date ON plan_entries (date, slot, sort_order)',
  'CREATE INDEX plan_entries_by_template ON plan_entries (template_id, date)',
  `CREATE INDEX plan_entries_by_series ON plan_entries (series_id, date)
    WHERE series_id IS NOT NULL`,
  `CREATE INDEX plan_entries_by_enrollment ON plan_entries (enrollment_id, program_workout_index)
    WHERE enrollment_id IS NOT NULL`,
];

const appStateStatements = [
  `CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value_json TEXT NOT NULL CHECK (json_valid(value_json)),
    updated_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE active_workout (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    state_json TEXT NOT NULL
  ) STRICT`,
];

// A restore keeps the version with the greater updated_at. Without these triggers, an edit made
// after the clock was set back would lose against an older backup.
const updateTimeTriggerStatements = [
  'enrollments',
  'templates',
  'sessions',
  'plan_entries',
  'settings',
].map(
  (table) => `CREATE TRIGGER ${table}_monotonic_updated_at
    AFTER UPDATE OF updated_at ON ${table} WHEN new.updated_at < old.updated_at
    BEGIN UPDATE ${table} SET updated_at = old.updated_at + 1 WHERE id = new.id; END`,
);

export const initialSchema: readonly string[] = [
  ...templateStatements,
  ...sessionStatements,
  ...planStatements,
  ...appStateStatements,
  ...updateTimeTriggerStatements,
];
