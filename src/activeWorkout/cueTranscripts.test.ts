import { readFileSync } from 'node:fs';
import path from 'node:path';

import { languages } from '@/domain/language';
import {
  fullBodyTemplate,
  hillRideTemplate,
  speedIntervalsTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildStrength, buildTabata } from '@test/support/playerSteps';
import { playWorkout } from '@test/support/testPlayer';

const fixtureDirectory = path.join(__dirname, '../../test/fixtures/cueTranscripts');
const nineSets = Array(9).fill([90, 'done']).flat();
const workouts = [
  { name: 'strength', definition: fullBodyTemplate.definition, steps: nineSets },
  { name: 'running', definition: speedIntervalsTemplate.definition },
  { name: 'cycling', definition: hillRideTemplate.definition },
  { name: 'tabata', definition: buildTabata({ roundCount: 3, setCount: 2 }) },
  {
    name: 'counted-strength',
    definition: buildStrength(
      { repCount: 4, setCount: 2 },
      { exerciseId: 'bicepsCurl', repCount: 3, setCount: 1, weightKg: 5 },
    ),
    settings: { isRepCountingEnabled: true },
  },
];

describe.each(languages)('in %s', (language) => {
  test.each(workouts)(
    'the $name transcript matches its fixture',
    async ({ name, definition, steps = [], settings }) => {
      const player = await playWorkout(definition, [...steps, 3600], { language, settings });
      const expectedText = readFileSync(
        path.join(fixtureDirectory, `${name}.${language}.txt`),
        'utf8',
      );

      expect(player.getTranscript()).toEqual(expectedText.trim().split(/\r?\n/));
    },
  );
});
