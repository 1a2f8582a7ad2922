import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';

import { getExercise } from '@/domain/exercise/catalog';
import type { Language } from '@/domain/language';
import { hasKnownStartTime } from '@/domain/session/hasKnownStartTime';
import type { Session, SessionSegment, SessionStatus } from '@/domain/session/session';
import type { Intensity, SegmentKind } from '@/domain/template/segment';
import type { TemplateType } from '@/domain/template/template';
import { convertFromKm, type DistanceUnit } from '@/domain/units/distance';
import { roundToDigits } from '@/domain/units/numbers';
import { convertFromKg, type WeightUnit } from '@/domain/units/weight';

import { historyCsvColumns, type HistoryCsvColumn } from './historyCsvColumns';

export interface HistoryCsvOptions {
  language: Language;
  distanceUnit: DistanceUnit;
  weightUnit: WeightUnit;
  labels: {
    columns: Record<HistoryCsvColumn, string>;
    types: Record<TemplateType, string>;
    segmentKinds: Record<SegmentKind, string>;
    intensities: Record<Intensity, string>;
    statuses: Record<SessionStatus | 'skipped', string>;
  };
}

type Cell = string | number | null;
type Cells = Partial<Record<HistoryCsvColumn, Cell>>;

/** Without it, Excel decodes the file in the system code page and garbles Korean. */
const byteOrderMark = '\uFEFF';

/** papaparse's default misses multi-line text and the full-width signs of East Asian keyboards. */
const formulaPattern = /^[=+\-@\t\r\n＝＋－＠]/;

function toDistanceCell(valueKm: number | null, unit: DistanceUnit): number | null {
  return valueKm === null ? null : roundToDigits(convertFromKm(valueKm, unit), 2);
}

function toWeightCell(weightKg: number | null, unit: WeightUnit): number | null {
  return weightKg === null ? null : roundToDigits(convertFromKg(weightKg, unit), 1);
}

function getSegmentCells(
  segment: SessionSegment,
  { language, distanceUnit, weightUnit, labels }: HistoryCsvOptions,
): Cells {
  const { exerciseId, kind } = segment;
  return {
    item: exerciseId === null ? labels.segmentKinds[kind] : getExercise(exerciseId).name[language],
    result: labels.statuses[segment.isCompleted ? 'completed' : 'skipped'],
    plannedSec: segment.plannedRepCount === null ? segment.plannedSec : null,
    actualSec: segment.actualSec,
    plannedRepCount: segment.plannedRepCount,
    actualRepCount: segment.actualRepCount,
    plannedWeight: toWeightCell(segment.plannedWeightKg, weightUnit),
    actualWeight: toWeightCell(segment.actualWeightKg, weightUnit),
    plannedSpeed: toDistanceCell(segment.plannedSpeedKmh, distanceUnit),
    actualSpeed: toDistanceCell(segment.actualSpeedKmh, distanceUnit),
    plannedIncline: segment.plannedInclinePct,
    actualIncline:
      segment.actualInclinePct === null ? null : roundToDigits(segment.actualInclinePct, 1),
    cadence: segment.cadenceRpm,
  };
}

function listSetCells({ type, segments }: Session, options: HistoryCsvOptions): Cells[] {
  const setCountByItemIndex = new Map<number, number>();
  return segments
    .filter((segment) => segment.kind !== 'rest')
    .map((segment) => {
      const setNumber = (setCountByItemIndex.get(segment.itemIndex) ?? 0) + 1;
      setCountByItemIndex.set(segment.itemIndex, setNumber);
      // For the other types, the intensity only colours the profile chart.
      const intensity = type === 'cycling' ? options.labels.intensities[segment.intensity] : null;
      return { setNumber, intensity, ...getSegmentCells(segment, options) };
    });
}

function createRow(sessionCells: Cells, setCells: Cells = {}): Cell[] {
  return historyCsvColumns.map((column) => sessionCells[column] ?? setCells[column] ?? null);
}

/** Only the first row has the session's totals, so that the sum of such a column is correct. */
function listSessionRows(session: Session, options: HistoryCsvOptions): Cell[][] {
  const identityCells: Cells = {
    date: session.localDate,
    startTime: hasKnownStartTime(session) ? lightFormat(session.startedAt, 'HH:mm') : null,
    workout: session.templateName,
    type: options.labels.types[session.type],
  };
  const totalCells: Cells = {
    sessionStatus: options.labels.statuses[session.status],
    sessionSec: session.activeSec,
    sessionDistance: toDistanceCell(session.distanceKm, options.distanceUnit),
    perceivedEffort: session.perceivedEffort,
    note: session.note,
  };
  const [firstSetCells, ...otherSetCells] = listSetCells(session, options);
  return [
    createRow({ ...identityCells, ...totalCells }, firstSetCells),
    ...otherSetCells.map((setCells) => createRow(identityCells, setCells)),
  ];
}

/** One row per set or interval. A session without segments has one row. */
export function serializeHistoryCsv(
  sessions: readonly Session[],
  options: HistoryCsvOptions,
): string {
  const rows = sessions.flatMap((session) => listSessionRows(session, options));
  const csv = unparse([createRow(options.labels.columns), ...rows], {
    escapeFormulae: formulaPattern,
  });
  return byteOrderMark + csv;
}
