import type { LocalizedText } from '../../language';
import { createEasyRideStage, createRepeats } from '../../library/contentBuilders';
import type { BundledWorkout } from '../../library/workoutContent';
import { createStage } from '../../template/defaults';
import type { Stage } from '../../template/stage';
import type { CycleInterval } from '../../template/template';
import type { Program, ProgramWeek } from '../program';

interface WeeklyLoad {
  cadenceRepeatCount: number;
  hardIntervalSec: number;
  enduranceMinutes: number;
}

function createRide(name: LocalizedText, group: Stage<CycleInterval>): BundledWorkout {
  const stages = [createEasyRideStage('warmup', 300), group, createEasyRideStage('cooldown', 300)];
  return { name, content: { type: 'cycling', stages } };
}

function createWeek(summary: LocalizedText, load: WeeklyLoad): ProgramWeek {
  const { cadenceRepeatCount, hardIntervalSec, enduranceMinutes } = load;
  return {
    summary,
    workouts: [
      createRide(
        { en: 'Cadence ride', ko: '케이던스 라이딩' },
        createRepeats(cadenceRepeatCount, [
          { role: 'work', durationSec: 120, effort: 'moderate', cadenceRpm: 95 },
          { role: 'recovery', durationSec: 60, effort: 'easy', cadenceRpm: 80 },
        ]),
      ),
      createRide(
        { en: 'Interval ride', ko: '인터벌 라이딩' },
        createRepeats(4, [
          { role: 'work', durationSec: hardIntervalSec, effort: 'hard', cadenceRpm: 90 },
          { role: 'recovery', durationSec: 120, effort: 'easy', cadenceRpm: 80 },
        ]),
      ),
      createRide(
        { en: 'Endurance ride', ko: '지구력 라이딩' },
        createStage('group', [
          {
            role: 'steady',
            durationSec: enduranceMinutes * 60,
            effort: 'moderate',
            cadenceRpm: 85,
          },
        ]),
      ),
    ],
  };
}

export const cyclingBase: Program = {
  id: 'cyclingBase',
  type: 'cycling',
  name: { en: 'Cycling base', ko: '사이클 기초 체력' },
  goal: {
    en: 'From 20 to 45 minutes in the saddle',
    ko: '20분 라이딩에서 45분 라이딩까지',
  },
  description: {
    en: 'Each week has one ride for smooth pedaling, one with hard intervals and one for endurance. All three get a little longer every week.',
    ko: '매주 페달링 연습과 강한 인터벌, 지구력 라이딩을 한 번씩 해요. 세 가지 모두 한 주마다 조금씩 길어져요.',
  },
  weeks: [
    createWeek(
      { en: 'Find your rhythm', ko: '페달링 리듬을 익혀요' },
      { cadenceRepeatCount: 4, hardIntervalSec: 60, enduranceMinutes: 20 },
    ),
    createWeek(
      { en: 'Stay in the saddle a little longer', ko: '조금 더 오래 타요' },
      { cadenceRepeatCount: 5, hardIntervalSec: 90, enduranceMinutes: 25 },
    ),
    createWeek(
      { en: 'Hold hard efforts for two minutes', ko: '강한 구간을 2분씩 버텨요' },
      { cadenceRepeatCount: 6, hardIntervalSec: 120, enduranceMinutes: 30 },
    ),
    createWeek(
      { en: 'Finish with a 45-minute ride', ko: '45분 라이딩으로 마무리해요' },
      { cadenceRepeatCount: 7, hardIntervalSec: 150, enduranceMinutes: 35 },
    ),
  ],
};
