import { screen } from '@testing-library/react-native';

import { selectSessions } from '@/database/sessionRows';
import { createDefaultTabata } from '@/domain/template/defaults';
import {
  hillRideTemplate,
  legsTemplate,
  speedIntervalsTemplate,
  tabataTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { openSessionDetail } from '@test/support/historyActions';
import {
  buildExerciseSession,
  overrideSegmentResults,
  skippedResult,
} from '@test/support/sessionBuilders';
import { pressButton } from '@test/support/userActions';

const today = '2027-01-14';
const legs = buildSession(legsTemplate, today);
const tabata = buildSession(tabataTemplate, today);

test('shows planned against actual sets', async () => {
  await openSessionDetail(
    overrideSegmentResults(legs, { 2: { actualRepCount: 11 }, 4: skippedResult }),
  );

  expect(screen.getByLabelText('Planned: 3 × 15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actual: 15 reps 11 reps')).toBeOnTheScreen();
});

test('shows planned against actual speed', async () => {
  const run = buildSession(speedIntervalsTemplate, today);
  await openSessionDetail(overrideSegmentResults(run, { 7: { actualSpeedKmh: 10 } }));

  expect(screen.getByLabelText('Planned: 4 × 1:00 · 12.0 km/h · 1.5%')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Actual: 3 × 1:00 · 12.0 km/h · 1.5% 1:00 · 10.0 km/h · 1.5%'),
  ).toBeOnTheScreen();
});

test('marks an item without a completed set as skipped', async () => {
  await openSessionDetail(buildExerciseSession('squat', today, skippedResult));

  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

test.each([
  { template: legsTemplate, expectedLabel: 'Reps: 45' },
  { template: speedIntervalsTemplate, expectedLabel: 'Pace: 8:11 /km' },
  { template: hillRideTemplate, expectedLabel: 'Stages: 9 of 9' },
  { template: tabataTemplate, expectedLabel: 'Rounds: 8 of 8' },
])(
  'a $template.definition.type session shows $expectedLabel',
  async ({ template, expectedLabel }) => {
    await openSessionDetail(buildSession(template, today));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('shows the record that the session set', async () => {
  const earlierSession = buildExerciseSession('squat', '2027-01-12', { actualRepCount: 12 });
  await openSessionDetail(legs, { sessions: [earlierSession, legs] });

  expect(screen.getByText('Most reps · was 12 reps')).toBeOnTheScreen();
});

describe('Do it again', () => {
  async function repeatAndSave({
    advanceClock,
    database,
  }: Awaited<ReturnType<typeof openSessionDetail>>) {
    await pressButton('Do it again');
    await advanceClock(240);
    await pressButton('Save');
    return (await selectSessions(database, 'WHERE id <> ?', [tabata.id]))[0];
  }

  test('plays the current version of the template', async () => {
    const definition = { ...createDefaultTabata('Short Tabata'), roundCount: 2 };
    const app = await openSessionDetail(tabata, { templates: [{ ...tabataTemplate, definition }] });

    expect(await repeatAndSave(app)).toMatchObject({
      templateId: tabataTemplate.id,
      activeSec: 50,
    });
  });

  test('plays a workout that never had a template', async () => {
    const app = await openSessionDetail({ ...tabata, templateId: null }, { templates: [] });

    expect(await repeatAndSave(app)).toMatchObject({ templateId: null, segments: tabata.segments });
  });

  test('is replaced by an explanation for a deleted template', async () => {
    await openSessionDetail(tabata, { templates: [{ ...tabataTemplate, isDeleted: true }] });

    expect(screen.queryByRole('button', { name: 'Do it again' })).toBeNull();
    expect(screen.getByText(/template was deleted/)).toBeOnTheScreen();
  });
});

describe('Delete session', () => {
  test('returns to History without the session', async () => {
    await openSessionDetail(legs);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'No sessions recorded yet.' })).toBeOnTheScreen();
  });

  test('keeps the session on Cancel', async () => {
    const { database } = await openSessionDetail(legs);

    await pressButton('Delete session');
    await pressButton('Cancel');

    expect(await selectSessions(database, '')).toEqual([legs]);
  });

  test('reopens the plan entry', async () => {
    await openSessionDetail(legs, {
      planEntries: [buildPlanEntry(legsTemplate, today, 'morning', legs)],
    });

    await pressButton('Delete session');
    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Start Legs' })).toBeOnTheScreen();
  });
});
