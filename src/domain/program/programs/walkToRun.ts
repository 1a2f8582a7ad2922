import type { LocalizedText } from '../../language';
import { createRepeats, createWalkStage } from '../../library/contentBuilders';
import type { BundledWorkout, RunIntervalContent } from '../../library/workoutContent';
import { createStage } from '../../template/defaults';
import type { Stage } from '../../template/stage';
import type { Program, ProgramWeek } from '../program';

const walkBreak: RunIntervalContent = {
  role: 'recovery',
  durationSec: 120,
  speed: 'walk',
  inclinePct: 0,
};

function createRunInterval(minutes: number): RunIntervalContent {
  return { role: 'work', durationSec: minutes * 60, speed: 'easyRun', inclinePct: 0 };
}

function createWorkout(name: LocalizedText, groups: Stage<RunIntervalContent>[]): BundledWorkout {
  const stages = [createWalkStage('warmup', 300), ...groups, createWalkStage('cooldown', 300)];
  return { name, content: { type: 'running', stages } };
}

function createWeek(summary: LocalizedText, groups: Stage<RunIntervalContent>[]): ProgramWeek {
  const workout = createWorkout({ en: 'Walk to run', ko: '걷고 달리기' }, groups);
  return { summary, workouts: [workout, workout, workout] };
}

function createEqualRunsWeek(runCount: number, minutes: number): ProgramWeek {
  return createWeek(
    {
      en: `Run ${runCount} × ${minutes} min, walking in between`,
      ko: `${minutes}분씩 ${runCount}번 달리고 사이사이 걸어요`,
    },
    [createRepeats(runCount, [createRunInterval(minutes), walkBreak])],
  );
}

function createLongRunWeek(longMinutes: number, shortMinutes: number): ProgramWeek {
  return createWeek(
    {
      en: `Run ${longMinutes} min, walk, then run ${shortMinutes} more`,
      ko: `${longMinutes}분 달리고 걸은 뒤 ${shortMinutes}분 더 달려요`,
    },
    [
      createStage('group', [
        createRunInterval(longMinutes),
        walkBreak,
        createRunInterval(shortMinutes),
      ]),
    ],
  );
}

function createContinuousRun(minutes: number): BundledWorkout {
  return createWorkout({ en: `${minutes}-minute run`, ko: `${minutes}분 달리기` }, [
    createStage('group', [createRunInterval(minutes)]),
  ]);
}

export const walkToRun: Program = {
  id: 'walkToRun',
  type: 'running',
  name: { en: 'Walk to run', ko: '30분 달리기 도전' },
  goal: {
    en: 'From 1-minute runs to 30 minutes non-stop',
    ko: '1분 달리기에서 쉬지 않고 30분까지',
  },
  description: {
    en: 'Start with short runs between walking breaks, and run a little longer each week. Every run is at your own easy speed, slow enough to talk.',
    ko: '걷는 사이사이 짧게 달리는 것부터 시작해 매주 조금씩 더 오래 달려요. 속도는 대화할 수 있을 만큼 편하면 돼요.',
  },
  weeks: [
    createEqualRunsWeek(8, 1),
    createEqualRunsWeek(5, 2),
    createEqualRunsWeek(4, 3),
    createEqualRunsWeek(3, 5),
    createEqualRunsWeek(2, 8),
    createEqualRunsWeek(2, 10),
    createLongRunWeek(15, 8),
    createLongRunWeek(20, 5),
    {
      summary: { en: 'Run without a walking break', ko: '걷지 않고 끝까지 달려요' },
      workouts: [createContinuousRun(25), createContinuousRun(28), createContinuousRun(30)],
    },
  ],
};
