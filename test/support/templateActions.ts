import { screen } from '@testing-library/react-native';

import type { Database } from '@/database/database';
import { listTemplates } from '@/database/templateRepository';
import type { TemplateDefinition } from '@/domain/template/template';
import { buildTemplate } from '@dev/scenarios/scenarioData';

import { renderApp } from './renderApp';
import type { TestDatabaseOptions } from './testDatabase';
import { openTab, pressButton, waitUntilIdle } from './userActions';

export async function openTemplateList(options: TestDatabaseOptions = {}) {
  const app = await renderApp(options);
  await openTab('Workout');
  return app;
}

export async function openNewTemplate(typeName: string, options: TestDatabaseOptions = {}) {
  const app = await openTemplateList(options);
  await pressButton('New template');
  await pressButton(typeName);
  return app;
}

/** Stores `definition`, opens its editor and waits until every batch of items is mounted. */
export async function openStoredTemplate(
  definition: TemplateDefinition,
  options: TestDatabaseOptions = {},
) {
  const app = await openTemplateList({ templates: [buildTemplate('id', definition)], ...options });
  await pressButton(definition.name);
  const countItems = () => screen.queryAllByLabelText(/^Drag to reorder/).length;
  let previousItemCount;
  do {
    previousItemCount = countItems();
    await waitUntilIdle();
  } while (countItems() > previousItemCount);
  return app;
}

export async function selectMenuAction(itemName: string, actionTitle: string) {
  await pressButton(`More actions for ${itemName}`);
  await pressButton(actionTitle);
}

/** Presses Save and returns the newest stored definition. */
export async function saveTemplate(database: Database) {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
  return (await listTemplates(database))[0].definition;
}
