import { fireEvent, screen } from '@testing-library/react-native';

import { listTemplates } from '@/database/templateRepository';
import {
  createDefaultStrengthItem,
  createStage,
  defaultRunIntervals,
} from '@/domain/template/defaults';
import { legsTemplate } from '@dev/scenarios/sampleTemplates';
import {
  openNewTemplate,
  openStoredTemplate,
  openTemplateList,
  saveTemplate,
} from '@test/support/templateActions';
import { enterText, pressButton, selectOption, waitUntilIdle } from '@test/support/userActions';

test.each([
  ['Strength', 'Strength workout'],
  ['Running', 'Interval run'],
  ['Cycling', 'Indoor ride'],
  ['Tabata', 'Tabata timer'],
])('a new %s template can be saved unchanged as "%s"', async (typeName, expectedName) => {
  await openNewTemplate(typeName);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('updates an existing template under its trimmed name', async () => {
  const { database } = await openStoredTemplate(legsTemplate.definition);

  await enterText('Name', ' 하체, "A" ');
  await pressButton('Save');

  expect(await listTemplates(database)).toMatchObject([{ definition: { name: '하체, "A"' } }]);
});

test('states the length limit of an invalid name', async () => {
  await openNewTemplate('Tabata');

  await enterText('Name', 'a'.repeat(41));

  expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
});

test('says why Save is disabled', async () => {
  await openNewTemplate('Running');

  await enterText('Cooldown, Speed', '26');

  expect(screen.getByText('To save, fix Speed in Cooldown.')).toBeOnTheScreen();
});

test('a double tap on Save creates one template', async () => {
  const { database } = await openNewTemplate('Tabata');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilIdle();

  expect(await listTemplates(database)).toHaveLength(1);
});

test('a failed save can be retried with the same input', async () => {
  const { database, services } = await openNewTemplate('Tabata');
  await enterText('Rounds', '12');
  services.sqlite.setWritesFailing(true);
  await pressButton('Save');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  services.sqlite.setWritesFailing(false);

  expect(await saveTemplate(database)).toMatchObject({ roundCount: 12 });
});

test('a template that opens while another is being edited keeps its own content', async () => {
  const { database } = await openTemplateList({ templates: [legsTemplate] });
  await selectOption('Exercises');
  await pressButton('Lunges');
  await pressButton('Add to a template');
  await pressButton('Legs');
  await pressButton('Add to a template');
  await pressButton('New template');

  // The action of the "Added to Legs" toast, which is still on screen.
  await pressButton('Edit');
  await pressButton('Save');

  expect(await listTemplates(database)).toMatchObject([{ definition: { name: 'Legs' } }]);
});

describe('closing', () => {
  test('does not ask without changes', async () => {
    await openNewTemplate('Running');

    await pressButton('Close');

    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });

  test('can be cancelled, which keeps the changes', async () => {
    await openStoredTemplate(legsTemplate.definition);
    await enterText('Squats, Reps', '20');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Squats, Reps')).toHaveDisplayValue('20');
  });

  test('discards the changes after confirmation', async () => {
    await openStoredTemplate(legsTemplate.definition);
    await enterText('Squats, Reps', '20');

    await pressButton('Close');
    await pressButton('Discard changes');
    await pressButton('Legs');

    expect(screen.getByLabelText('Squats, Reps')).toHaveDisplayValue('15');
  });
});

describe('a keystroke in a 30-item editor', () => {
  /** The labels of the elements that the keystroke renders. A render creates a new props object. */
  async function listLabelsRenderedBy(inputLabel: string, text: string) {
    const listLabelledProps = () => screen.getAllByLabelText(/./).map((element) => element.props);
    const previousProps = new Set(listLabelledProps());
    await enterText(inputLabel, text);
    return listLabelledProps()
      .filter((props) => !previousProps.has(props))
      .map((props) => props['aria-label'] ?? props.accessibilityLabel);
  }

  test('renders only its field of a strength item and the totals', async () => {
    const items = [
      createDefaultStrengthItem('lunge'),
      ...Array(29).fill(createDefaultStrengthItem('squat')),
    ];
    await openStoredTemplate({ type: 'strength', name: 'Long', isCircuit: false, items });

    expect(await listLabelsRenderedBy('Lunges, Sets', '4')).toEqual([
      expect.stringMatching(/^Estimated · 91 sets/),
      'Lunges, Sets',
    ]);
  });

  test('renders only its interval, the controls of its group and the totals', async () => {
    const { work, recovery } = defaultRunIntervals;
    const stages = Array(30).fill(createStage('group', [work, recovery], 2));
    await openStoredTemplate({ type: 'running', name: 'Long', stages });

    expect(await listLabelsRenderedBy('Group 30, Work, Duration, minutes', '2')).toEqual([
      'Total · 18.4\u00A0km: 2:02:00',
      'Decrease Group 30, Repeats',
      'Group 30, Repeats',
      'Increase Group 30, Repeats',
      'Group 30, Work, Duration, minutes',
      'Group 30, Work, Duration, seconds',
      'Group 30, Work, Speed',
      'Group 30, Work, Incline',
      'Skip the last recovery',
    ]);
  });
});
