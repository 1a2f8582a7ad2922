import { tabataTemplate } from '@dev/scenarios/sampleTemplates';
import { buildSession } from '@dev/scenarios/scenarioData';

import { createHistoryListItems } from './historyListItems';

const thisWeek = { weekStart: '2027-01-11', sessionCount: 2, activeSec: 460, distanceKm: 0 };
const lastWeek = { weekStart: '2027-01-04', sessionCount: 1, activeSec: 230, distanceKm: 0 };

test('a week that continues on the next page has one header and one card', () => {
  const tuesday = buildSession(tabataTemplate, '2027-01-12');
  const monday = buildSession(tabataTemplate, '2027-01-11');
  const sunday = buildSession(tabataTemplate, '2027-01-10');
  const pages = [
    { sessions: [tuesday], weeks: [thisWeek], nextCursor: tuesday },
    { sessions: [monday, sunday], weeks: [lastWeek, thisWeek], nextCursor: null },
  ];

  expect(createHistoryListItems(pages, 1)).toMatchObject([
    { totals: thisWeek },
    { session: tuesday, isFirstOfWeek: true, isLastOfWeek: false },
    { session: monday, isFirstOfWeek: false, isLastOfWeek: true },
    { totals: lastWeek },
    { session: sunday, isFirstOfWeek: true, isLastOfWeek: true },
  ]);
});
