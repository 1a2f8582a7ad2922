import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { legsTemplate, tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildPlanEntry, buildSession } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressButton } from '@test/support/userActions';

const today = '2027-01-14';
const tomorrow = '2027-01-15';
const templates = [legsTemplate, tabataTemplate];

async function finishTabata(app: Awaited<ReturnType<typeof renderApp>>) {
  await app.lockPhone(300);
  await pressButton('Save');
}

describe('on first launch', () => {
  test('the default Tabata is played without creating a template', async () => {
    const app = await renderApp();

    await pressButton('Start Classic Tabata');
    await finishTabata(app);

    expect(screen.getByRole('button', { name: 'Classic Tabata, 3:50' })).toBeOnTheScreen();
    await openTab('Workout');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });

  test('Create template opens the type picker', async () => {
    await renderApp();

    await pressButton('Create template');

    expect(screen.getByRole('button', { name: 'Strength' })).toBeOnTheScreen();
  });

  test('the programs are one tap away', async () => {
    await renderApp();

    await pressButton('Browse ready-made workouts');

    expect(screen.getByRole('heading', { name: 'Programs' })).toBeOnTheScreen();
  });
});

test('a day without a plan shows the next workout', async () => {
  await renderApp({ templates, planEntries: [buildPlanEntry(legsTemplate, tomorrow)] });

  expect(screen.getByRole('heading', { name: 'Nothing planned today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Up next: Legs' })).toHaveTextContent(
    /Tomorrow · Morning/,
  );
});

test('the workouts of both slots can be started', async () => {
  const planEntries = [
    buildPlanEntry(legsTemplate, today, 'morning'),
    buildPlanEntry(tabataTemplate, today, 'afternoon'),
  ];

  await renderApp({ templates, planEntries });

  expect(screen.getByRole('button', { name: 'Start Legs' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Classic Tabata' })).toBeOnTheScreen();
});

describe('today’s repetition workout has an estimate in whole minutes', () => {
  const defaultWindow = Dimensions.get('window');

  async function renderWithFontScale(fontScale: number) {
    Dimensions.set({ window: { ...defaultWindow, fontScale } });
    await renderApp({ templates, planEntries: [buildPlanEntry(legsTemplate, today)] });
  }

  afterEach(() => act(async () => Dimensions.set({ window: defaultWindow })));

  test('as a figure beside its name', async () => {
    await renderWithFontScale(1);

    expect(screen.getByLabelText('about 4 min')).toHaveTextContent(/^about\s*4\s*min$/);
  });

  test('below its name if text is enlarged', async () => {
    await renderWithFontScale(2);

    expect(screen.getByText('Strength · about 4 min · 1 exercise')).toBeOnTheScreen();
  });
});

test.each(['Start Classic Tabata', 'Quick start Classic Tabata'])(
  '"%s" completes the day’s only entry',
  async (buttonName) => {
    const app = await renderApp({
      templates,
      planEntries: [buildPlanEntry(tabataTemplate, today)],
    });

    await pressButton(buttonName);
    await finishTabata(app);

    expect(screen.getByRole('heading', { name: 'All done for today' })).toBeOnTheScreen();
    expect(screen.getByText('1 workout · 3:50 active')).toBeOnTheScreen();
  },
);

test('Try again links a new session in place of a partial one', async () => {
  const session = { ...buildSession(tabataTemplate, today), status: 'partial' as const };
  const planEntries = [buildPlanEntry(tabataTemplate, today, 'morning', session)];
  const app = await renderApp({ templates, sessions: [session], planEntries });
  expect(screen.getByRole('button', { name: 'Classic Tabata, Partial' })).toBeOnTheScreen();

  await pressButton('Try again: Classic Tabata');
  await finishTabata(app);

  expect(screen.getByRole('button', { name: 'Classic Tabata, Completed' })).toBeOnTheScreen();
});

test('a partial session of a deleted template cannot be tried again', async () => {
  const session = { ...buildSession(legsTemplate, today), status: 'partial' as const };

  await renderApp({
    templates: [{ ...legsTemplate, isDeleted: true }],
    sessions: [session],
    planEntries: [buildPlanEntry(legsTemplate, today, 'morning', session)],
  });

  expect(screen.getByRole('button', { name: 'Legs, Partial' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Try again/ })).not.toBeOnTheScreen();
});

test('tomorrow’s workout becomes today’s at midnight', async () => {
  const app = await renderApp({
    nowMs: Date.parse(`${today}T23:59:30`),
    templates,
    planEntries: [buildPlanEntry(legsTemplate, tomorrow)],
  });

  await app.advanceClock(30);

  expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start Legs' })).toBeOnTheScreen();
});

test('the Coach tab shows Coach home again after History was closed', async () => {
  await renderApp();
  await pressButton('History');
  await pressButton('Back');

  await openTab('Plan');
  await openTab('Coach');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('the last session opens its detail', async () => {
  const sessions = [buildSession(legsTemplate, '2027-01-02'), buildSession(tabataTemplate, today)];
  await renderApp({ templates, sessions });

  await pressButton('Classic Tabata, 3:50');

  expect(screen.getByRole('button', { name: 'Do it again' })).toBeOnTheScreen();
});
