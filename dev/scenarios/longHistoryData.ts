import { addDaysToDate, type LocalDate } from '@/domain/plan/localDate';
import { slots } from '@/domain/plan/planEntry';
import { fitTemplateName } from '@/domain/template/templateName';

import { sampleTemplates } from './sampleTemplates';
import { buildPlanEntry, buildSession, buildTemplate, type ScenarioData } from './scenarioData';

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Per year: 20 templates, and a completed plan entry in both slots of 365 days before today. */
export function createLongHistoryData(today: LocalDate, yearCount: number): ScenarioData {
  const templates = Array.from({ length: yearCount * 20 }, (_, index) => {
    const { definition } = getCyclicItem(sampleTemplates, index);
    const name = fitTemplateName(definition.name, ` ${index + 1}`);
    return buildTemplate(`template-${index}`, { ...definition, name });
  });
  const data: ScenarioData = { templates, sessions: [], planEntries: [] };
  for (let dayOffset = -yearCount * 365; dayOffset < 0; dayOffset += 1) {
    const date = addDaysToDate(today, dayOffset);
    for (const slot of slots) {
      const template = getCyclicItem(templates, data.sessions.length);
      const session = buildSession(template, date, slot);
      data.sessions.push(session);
      data.planEntries.push(buildPlanEntry(template, date, slot, session));
    }
  }
  return data;
}
