import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { listStoredEntries } from '@test/support/testPlan';
import { createTestProgram } from '@test/support/testProgram';
import { openTab, pressButton, pressControl, selectOption } from '@test/support/userActions';

describe('setup', () => {
  async function openSetup() {
    const app = await renderApp();
    await pressButton('Browse ready-made workouts');
    await pressButton('Cycling base');
    await pressButton('Set up this program');
    return app;
  }

  async function toggleWeekdays(...names: string[]) {
    for (const name of names) await pressControl('checkbox', name);
  }

  test('plans the chosen weekdays, slot and start date', async () => {
    const { database } = await openSetup();
    await toggleWeekdays('Monday', 'Tuesday');
    await selectOption('Afternoon');
    await pressButton('Start date');
    await pressButton('Monday, January 18');

    await pressButton('Add to plan');

    expect((await listStoredEntries(database)).slice(0, 3)).toMatchObject(
      ['2027-01-19', '2027-01-21', '2027-01-23'].map((date) => ({ date, slot: 'afternoon' })),
    );
  });

  test('the preview ends later with fewer weekdays', async () => {
    await openSetup();
    expect(screen.getByText('Ends Feb 8')).toBeOnTheScreen();

    await toggleWeekdays('Saturday');

    expect(screen.getByText('Ends Feb 22')).toBeOnTheScreen();
  });

  test('cannot be confirmed without a weekday', async () => {
    await openSetup();

    await toggleWeekdays('Monday', 'Thursday', 'Saturday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to plan' })).toBeDisabled();
  });

  test('a failed write can be retried with the same input', async () => {
    const { services, database } = await openSetup();
    await selectOption('Afternoon');
    services.sqlite.setWritesFailing(true);
    await pressButton('Add to plan');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

    services.sqlite.setWritesFailing(false);
    await pressButton('Add to plan');

    expect(await listStoredEntries(database)).toMatchObject(Array(12).fill({ slot: 'afternoon' }));
  });
});

describe('an enrolled program', () => {
  let program: Awaited<ReturnType<typeof createTestProgram>>;

  beforeEach(async () => {
    program = await createTestProgram();
  });

  async function openProgram() {
    const app = await renderApp(program.getLaunchOptions());
    await pressButton('Walk to run');
    return app;
  }

  test('shows its position on Coach home', async () => {
    await program.completeWorkouts(0, 1, 2, 3, 4, 5, 6);
    program.setToday('2027-01-30');

    await renderApp(program.getLaunchOptions());

    expect(screen.getByText('Week 3 · run 2 of 3')).toBeOnTheScreen();
  });

  test('links the session of its next workout to that entry', async () => {
    program.setToday('2027-01-15');
    const { lockPhone } = await openProgram();

    await pressButton('Start next workout');
    await lockPhone(3600);
    await pressButton('Save');

    expect(await program.listProgress()).toMatchObject([
      { doneCount: 1, nextEntry: { programWorkoutIndex: 1 } },
    ]);
  });

  test('continues with the missed workout after Reschedule', async () => {
    program.setToday('2027-01-26');
    await openProgram();

    await pressButton('Reschedule');

    expect(screen.getByText('Week 1 · run 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow · Morning')).toBeOnTheScreen();
  });

  test('is left after a confirmation that counts the open workouts', async () => {
    await program.completeWorkouts(0, 1);
    await openProgram();
    await pressButton('Leave');
    expect(screen.getByText(/^25 open workouts will be removed/)).toBeOnTheScreen();

    await pressButton('Leave program');

    expect(await program.listEntries()).toHaveLength(2);
  });

  test('can be repeated once it is finished', async () => {
    await program.completeWorkouts(...program.initialEntries.keys());
    await renderApp(program.getLaunchOptions());
    await openTab('Workout');
    await pressButton('New template');
    await pressButton('Ready-made workouts');

    await pressButton('Walk to run');

    expect(screen.getByText('Program finished')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Do it again' })).toBeOnTheScreen();
  });
});
