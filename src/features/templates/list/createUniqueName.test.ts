import { createDefaultTabata } from '@/domain/template/defaults';
import { buildTemplate } from '@dev/scenarios/scenarioData';

import { createUniqueName } from './createUniqueName';

function buildTemplates(...names: string[]) {
  return names.map((name) => buildTemplate(name, createDefaultTabata(name)));
}

test('keeps an unused name', () => {
  expect(createUniqueName(buildTemplates('Arms'), 'Legs')).toBe('Legs');
});

test('appends the first unused number', () => {
  const templates = buildTemplates('Legs', 'Legs copy', 'Legs copy 2');

  expect(createUniqueName(templates, 'Legs', ' copy')).toBe('Legs copy 3');
});

test('shortens a name of 40 code points to make room for the suffix', () => {
  expect(createUniqueName([], '💪'.repeat(40), ' copy')).toBe(`${'💪'.repeat(35)} copy`);
});
