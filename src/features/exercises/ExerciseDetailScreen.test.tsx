import { screen } from '@testing-library/react-native';

import { findTemplate, listTemplates } from '@/database/templateRepository';
import { exerciseInstructions } from '@/domain/exercise/exerciseInstructions';
import { createDefaultStrengthItem } from '@/domain/template/defaults';
import type { Template } from '@/domain/template/template';
import { legsTemplate, speedIntervalsTemplate } from '@dev/scenarios/sampleTemplates';
import { buildTemplate } from '@dev/scenarios/scenarioData';
import { renderApp } from '@test/support/renderApp';
import { openTab, pressButton, selectOption } from '@test/support/userActions';

async function openLunges(templates: Template[] = []) {
  const app = await renderApp({ templates });
  await openTab('Workout');
  await selectOption('Exercises');
  await pressButton('Lunges');
  return app;
}

test('shows the muscles, steps, common mistake and easier variant', async () => {
  await openLunges();

  const { steps, commonMistake, easierVariant } = exerciseInstructions.lunge;
  const instructions = [...steps, commonMistake, easierVariant].map((text) => text.en);
  for (const text of ['Quads', 'Glutes', ...instructions]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('adds the exercise to an existing template', async () => {
  const { database } = await openLunges([legsTemplate]);

  await pressButton('Add to a template');
  await pressButton('Legs');

  expect(await findTemplate(database, legsTemplate.id)).toMatchObject({
    definition: { items: [{ exerciseId: 'squat' }, { exerciseId: 'lunge' }] },
  });
});

test('does not offer a running template', async () => {
  await openLunges([legsTemplate, speedIntervalsTemplate]);

  await pressButton('Add to a template');

  expect(screen.getByRole('button', { name: 'Legs' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Speed intervals' })).not.toBeOnTheScreen();
});

test('adds the exercise to a new template', async () => {
  const { database } = await openLunges([legsTemplate]);

  await pressButton('Add to a template');
  await pressButton('New template');
  await pressButton('Save');

  const [newestTemplate] = await listTemplates(database);
  expect(newestTemplate.definition).toMatchObject({
    name: 'Lunges',
    items: [{ exerciseId: 'lunge' }],
  });
});

test('opens the editor at once if no template accepts exercises', async () => {
  await openLunges([speedIntervalsTemplate]);

  await pressButton('Add to a template');

  expect(screen.getByLabelText('Lunges, Reps')).toBeOnTheScreen();
});

test('names the limit and leaves a template with 30 items unchanged', async () => {
  const items = Array(30).fill(createDefaultStrengthItem('squat'));
  const template = buildTemplate('full', {
    type: 'strength',
    name: 'Long',
    isCircuit: false,
    items,
  });
  const { database } = await openLunges([template]);

  await pressButton('Add to a template');
  await pressButton('Long');

  expect(await screen.findByText(/Long already has 30 exercises/)).toBeOnTheScreen();
  expect(await findTemplate(database, template.id)).toEqual(template);
});
