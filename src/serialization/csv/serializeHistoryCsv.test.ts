import { parse } from 'papaparse';

import type { Session } from '@/domain/session/session';
import { workout as englishLabels } from '@/i18n/en/workout';
import {
  fullBodyTemplate,
  hillRideTemplate,
  legsTemplate,
  speedIntervalsTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';

import { historyCsvColumns } from './historyCsvColumns';
import { serializeHistoryCsv, type HistoryCsvOptions } from './serializeHistoryCsv';

const defaultOptions = {
  language: 'en',
  distanceUnit: 'km',
  weightUnit: 'kg',
  labels: {
    ...englishLabels,
    columns: Object.fromEntries(historyCsvColumns.map((column) => [column, column])),
  },
} as HistoryCsvOptions;

const legsSession = buildSession(legsTemplate, '2027-01-14');
const runSession = buildSession(speedIntervalsTemplate, '2027-01-14');

function exportRows(session: Session, options: Partial<HistoryCsvOptions> = {}) {
  const csv = serializeHistoryCsv([session], { ...defaultOptions, ...options });
  return parse<Record<string, string>>(csv, { header: true }).data;
}

test('has the byte order mark and line breaks that Excel expects', () => {
  expect(serializeHistoryCsv([legsSession], defaultOptions)).toMatch(/^\uFEFFdate,.*,note\r\n2027/);
});

test('has one row per set and none for rests', () => {
  const setCells = { date: '2027-01-14', startTime: '07:00', workout: 'Legs', item: 'Squats' };

  expect(exportRows(legsSession)).toMatchObject([
    { ...setCells, setNumber: '1', actualRepCount: '15' },
    { ...setCells, setNumber: '2', actualRepCount: '15' },
    { ...setCells, setNumber: '3', actualRepCount: '15' },
  ]);
});

test('has one row per interval, numbered by repeat', () => {
  const labels = exportRows(runSession).map((row) => `${row.item} ${row.setNumber}`);

  expect(labels).toEqual([
    'Warm-up 1',
    ...[1, 2, 3, 4].flatMap((repeatNumber) => [`Work ${repeatNumber}`, `Recovery ${repeatNumber}`]),
    'Cooldown 1',
  ]);
});

test('has the effort and cadence of a cycling interval', () => {
  const rows = exportRows(buildSession(hillRideTemplate, '2027-01-14'));

  expect(rows[3]).toMatchObject({ intensity: 'Sprint', cadence: '110', actualSec: '45' });
});

test('has no intensity for a strength set', () => {
  expect(exportRows(legsSession)[0].intensity).toBe('');
});

test('marks a skipped set', () => {
  const segments = legsSession.segments.with(0, { ...legsSession.segments[0], isCompleted: false });

  const results = exportRows({ ...legsSession, segments }).map((row) => row.result);

  expect(results).toEqual(['Skipped', 'Completed', 'Completed']);
});

test('has the session totals only in the first row of the session', () => {
  expect(exportRows(legsSession).map((row) => row.sessionSec)).toEqual(['255', '', '']);
});

test('has one row for a session without segments', () => {
  expect(exportRows({ ...runSession, items: [], segments: [] })).toMatchObject([
    { workout: 'Speed intervals', item: '', sessionSec: '1080', sessionDistance: '2.2' },
  ]);
});

test('omits the assumed start time of a manual entry', () => {
  expect(exportRows({ ...legsSession, isManualEntry: true })[0].startTime).toBe('');
});

test('omits a start time that falls on another date after travel', () => {
  expect(exportRows({ ...legsSession, localDate: '2027-01-15' })[0].startTime).toBe('');
});

test('converts speeds to the distance unit', () => {
  expect(exportRows(runSession, { distanceUnit: 'mi' })[1].actualSpeed).toBe('7.46');
});

test('converts weights to the weight unit', () => {
  const rows = exportRows(buildSession(fullBodyTemplate, '2027-01-14'), { weightUnit: 'lb' });

  expect(rows[6]).toMatchObject({ item: 'Biceps curls', actualWeight: '16.5' });
});

test('keeps commas, quotes, line breaks and Korean text', () => {
  const [row] = exportRows({ ...legsSession, templateName: '하체, "A"', note: '첫 줄\n둘째 줄' });

  expect(row).toMatchObject({ workout: '하체, "A"', note: '첫 줄\n둘째 줄' });
});

test.each(['=1+1', '=1+1\nsecond line', '+5 kg', '-2 reps', '@SUM(A1)', '\t=1', '＝1+1'])(
  'escapes the note %j so that it stays text',
  (note) => {
    expect(exportRows({ ...legsSession, note })[0].note).toBe(`'${note}`);
  },
);

test('escapes a workout name that looks like a formula', () => {
  expect(exportRows({ ...legsSession, templateName: '=A1' })[0].workout).toBe("'=A1");
});
