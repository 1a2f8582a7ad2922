import type { LocalizedText } from '../../language';
import { createStrengthContent } from '../../library/contentBuilders';
import type { Program, ProgramWeek } from '../program';

interface WeeklyLoad {
  setCount: number;
  /** Even, so that alternating exercises train both sides equally. */
  repCount: number;
  pushUpCount: number;
  holdSec: number;
}

function createWeek(summary: LocalizedText, load: WeeklyLoad): ProgramWeek {
  const { setCount, repCount, pushUpCount, holdSec } = load;
  const straightSets = { isCircuit: false, setCount, restSec: 60 };
  return {
    summary,
    workouts: [
      {
        name: { en: 'Squat and push', ko: '스쿼트와 푸시업' },
        content: createStrengthContent(straightSets, [
          { exerciseId: 'squat', repCount },
          { exerciseId: 'pushUp', repCount: pushUpCount },
          { exerciseId: 'gluteBridge', repCount },
          { exerciseId: 'crunch', repCount },
          { exerciseId: 'plank', durationSec: holdSec },
        ]),
      },
      {
        name: { en: 'Lunge and core', ko: '런지와 코어' },
        content: createStrengthContent(straightSets, [
          { exerciseId: 'lunge', repCount },
          { exerciseId: 'pushUpWithRotation', repCount: pushUpCount - 2 },
          { exerciseId: 'gluteBridge', repCount },
          { exerciseId: 'wallSit', durationSec: holdSec },
          { exerciseId: 'sidePlank', durationSec: holdSec + 10 },
        ]),
      },
      {
        name: { en: 'Full-body circuit', ko: '전신 서킷' },
        content: createStrengthContent({ isCircuit: true, setCount, restSec: 40 }, [
          { exerciseId: 'gluteBridge', repCount },
          { exerciseId: 'crunch', repCount },
          { exerciseId: 'squat', repCount },
          { exerciseId: 'pushUp', repCount: pushUpCount },
          { exerciseId: 'lunge', repCount },
          { exerciseId: 'plank', durationSec: holdSec },
        ]),
      },
    ],
  };
}

export const quietStrength: Program = {
  id: 'quietStrength',
  type: 'strength',
  name: { en: 'Quiet strength', ko: '조용한 근력 운동' },
  goal: { en: 'Get stronger all over without a single jump', ko: '점프 없이 기르는 전신 근력' },
  description: {
    en: 'Three different full-body workouts a week, with nothing but your own weight. The reps go up first and then the sets, and every exercise has an easier version.',
    ko: '매주 세 가지 맨몸 전신 운동을 해요. 먼저 횟수를, 그다음에 세트를 늘리고, 힘든 동작은 쉬운 방법으로 바꿔서 해도 돼요.',
  },
  weeks: [
    createWeek(
      { en: 'Learn the movements with two sets', ko: '2세트씩 하며 자세를 익혀요' },
      { setCount: 2, repCount: 10, pushUpCount: 6, holdSec: 20 },
    ),
    createWeek(
      { en: 'More reps and longer holds', ko: '횟수와 버티는 시간을 늘려요' },
      { setCount: 2, repCount: 12, pushUpCount: 8, holdSec: 25 },
    ),
    createWeek(
      { en: 'Add a third set, with fewer reps', ko: '횟수를 줄이고 3세트로 늘려요' },
      { setCount: 3, repCount: 10, pushUpCount: 6, holdSec: 25 },
    ),
    createWeek(
      { en: 'Three full sets', ko: '횟수를 다시 늘려 3세트를 채워요' },
      { setCount: 3, repCount: 12, pushUpCount: 8, holdSec: 30 },
    ),
  ],
};
