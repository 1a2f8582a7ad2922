import { languages } from '@/domain/language';
import {
  fullBodyTemplate,
  hillRideTemplate,
  speedIntervalsTemplate,
} from '@dev/scenarios/sampleTemplates';
import { buildStrength, buildTabata } from '@test/support/playerSteps';
import { playWorkout } from '@test/support/testPlayer';

const nineSets = Array(9).fill([90, 'done']).flat();
const workouts = [
  { name: 'strength workout', definition: fullBodyTemplate.definition, steps: nineSets },
  { name: 'run', definition: speedIntervalsTemplate.definition },
  { name: 'ride', definition: hillRideTemplate.definition },
  { name: 'Tabata', definition: buildTabata({ roundCount: 3, setCount: 2 }) },
  {
    name: 'counted strength workout',
    definition: buildStrength(
      { repCount: 4, setCount: 2 },
      { exerciseId: 'bicepsCurl', repCount: 3, setCount: 1, weightKg: 5 },
    ),
    settings: { isRepCountingEnabled: true },
  },
];

describe.each(languages)('in %s', (language) => {
  test.each(workouts)(
    'the coach speaks a whole $name',
    async ({ definition, steps = [], settings }) => {
      const player = await playWorkout(definition, [...steps, 3600], { language, settings });

      expect(player.getTranscript()).toMatchSnapshot();
    },
  );
});
