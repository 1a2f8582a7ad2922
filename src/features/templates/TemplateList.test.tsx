import { screen } from '@testing-library/react-native';

import { upsertEnrollments } from '@/database/enrollmentRows';
import { listTemplates } from '@/database/templateRepository';
import { upsertTemplate } from '@/database/upsertTemplate';
import type { Enrollment } from '@/domain/program/enrollment';
import {
  legsTemplate,
  longRunTemplate,
  sampleTemplates,
  speedIntervalsTemplate,
} from '@dev/scenarios/sampleTemplates';
import { openTemplateList, selectMenuAction } from '@test/support/templateActions';
import { createTestDatabase } from '@test/support/testDatabase';
import { createTestProgram } from '@test/support/testProgram';
import { pressButton, selectOption } from '@test/support/userActions';

function listTemplateNames() {
  return screen
    .queryAllByRole('button', { name: /^More actions for / })
    .map((button) => button.props.accessibilityLabel.replace('More actions for ', ''));
}

test('filters by type', async () => {
  await openTemplateList({ templates: sampleTemplates });

  await selectOption('Strength');

  expect(listTemplateNames()).toEqual(['Full body', 'Legs']);
});

test('says when no template has the selected type', async () => {
  await openTemplateList({ templates: [legsTemplate] });

  await selectOption('Cycling');

  expect(screen.getByText('No cycling templates')).toBeOnTheScreen();
});

test('clears a filter that would hide a new template', async () => {
  await openTemplateList({ templates: [legsTemplate] });
  await selectOption('Strength');

  await pressButton('New template');
  await pressButton('Tabata');
  await pressButton('Save');

  expect(listTemplateNames()).toEqual(['Tabata timer', 'Legs']);
});

test('renders only some of 200 templates', async () => {
  const templates = Array.from({ length: 200 }, (_, index) => ({
    ...legsTemplate,
    id: `${index}`,
  }));

  await openTemplateList({ templates });

  expect(screen.getAllByText('Legs').length).toBeLessThan(40);
});

test('starts a template with one tap on its card', async () => {
  await openTemplateList({ templates: [legsTemplate] });

  await pressButton('Start Legs');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('starts a template from its menu', async () => {
  await openTemplateList({ templates: [legsTemplate] });

  await selectMenuAction('Legs', 'Start');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('duplicates a template with a 40-character name under a valid name', async () => {
  const { definition } = longRunTemplate;
  const { database } = await openTemplateList({ templates: [longRunTemplate] });

  await selectMenuAction(definition.name, 'Duplicate');

  expect(await listTemplates(database)).toMatchObject([
    { definition: { ...definition, name: 'Sunday long run with rolling hills copy' } },
    { definition },
  ]);
});

test('the type picker starts a file import', async () => {
  const { services } = await openTemplateList();

  await pressButton('Create template');
  await pressButton('Import a Zwift file');

  expect(services.files.pickFile).toHaveBeenCalledTimes(1);
});

describe('deleting', () => {
  async function requestDeletion() {
    const app = await openTemplateList({ templates: [legsTemplate] });
    await selectMenuAction('Legs', 'Delete');
    return app;
  }

  test('mentions no entries for an unplanned template', async () => {
    await requestDeletion();

    expect(screen.getByText('Your past sessions stay in History.')).toBeOnTheScreen();
  });

  test('the last template shows the empty state', async () => {
    await requestDeletion();

    await pressButton('Delete template');

    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await requestDeletion();

    await pressButton('Cancel');

    expect(listTemplateNames()).toEqual(['Legs']);
  });

  test('reports a failed write and keeps the template', async () => {
    const { services } = await requestDeletion();
    services.sqlite.setWritesFailing(true);

    await pressButton('Delete template');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(listTemplateNames()).toEqual(['Legs']);
  });
});

describe('the templates of a program', () => {
  const enrollment: Enrollment = {
    id: 'enrollment',
    programId: 'walkToRun',
    weekdays: [1, 3, 5],
    slot: 'morning',
    hasLeft: false,
    createdAt: 0,
    updatedAt: 0,
  };

  async function openListWithProgram() {
    const { database, services } = await createTestDatabase({ templates: [legsTemplate] });
    await upsertEnrollments(database, [enrollment]);
    await upsertTemplate(database, { ...speedIntervalsTemplate, enrollmentId: enrollment.id });
    await openTemplateList({ sqlite: services.sqlite });
  }

  test('are collapsed at first', async () => {
    await openListWithProgram();

    expect(listTemplateNames()).toEqual(['Legs']);
  });

  test('appear when the program is expanded', async () => {
    await openListWithProgram();

    await pressButton('Walk to run');

    expect(listTemplateNames()).toEqual(['Legs', 'Speed intervals']);
  });

  test('can be deleted together once the program is over', async () => {
    const program = await createTestProgram();
    await program.completeWorkouts(...program.initialEntries.keys());
    await openTemplateList(program.getLaunchOptions());
    await pressButton('Walk to run');

    await pressButton('Delete these templates');
    await pressButton('Delete 11 templates');

    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });

  test('cannot be deleted together while the program is active', async () => {
    const program = await createTestProgram();
    await openTemplateList(program.getLaunchOptions());

    await pressButton('Walk to run');

    expect(screen.getByText('11 templates · In progress')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete these templates' })).not.toBeOnTheScreen();
  });
});
