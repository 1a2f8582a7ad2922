import { createStrengthContent } from '../contentBuilders';
import type { LibraryWorkout } from '../workoutContent';

export const strengthWorkouts: LibraryWorkout[] = [
  {
    id: 'fullBodyBasics',
    level: 'beginner',
    name: { en: 'Full-body basics', ko: '전신 기초' },
    description: {
      en: 'Five basic exercises with plenty of rest, so you can concentrate on your form. There is no jumping, which makes it quiet enough for an apartment.',
      ko: '충분히 쉬면서 기본 동작 다섯 가지의 자세를 익혀요. 뛰는 동작이 없어 층간 소음 걱정이 적어요.',
    },
    content: createStrengthContent({ isCircuit: false, setCount: 2, restSec: 45 }, [
      { exerciseId: 'squat', repCount: 10 },
      { exerciseId: 'pushUp', repCount: 6 },
      { exerciseId: 'gluteBridge', repCount: 12 },
      { exerciseId: 'crunch', repCount: 10 },
      { exerciseId: 'plank', durationSec: 20 },
    ]),
  },
  {
    id: 'quietCore',
    level: 'beginner',
    name: { en: 'Quiet core', ko: '조용한 코어 운동' },
    description: {
      en: 'Three rounds of four floor exercises for your abs, sides and hips. It fits on a mat and is quiet enough for late at night.',
      ko: '복부와 옆구리, 엉덩이를 단련하는 네 동작을 세 바퀴 돌아요. 매트 한 장이면 늦은 밤에도 조용히 할 수 있어요.',
    },
    content: createStrengthContent({ isCircuit: true, setCount: 3, restSec: 20 }, [
      { exerciseId: 'crunch', durationSec: 30 },
      { exerciseId: 'plank', durationSec: 20 },
      { exerciseId: 'gluteBridge', durationSec: 30 },
      { exerciseId: 'sidePlank', durationSec: 40 },
    ]),
  },
  {
    id: 'sevenMinute',
    level: 'intermediate',
    name: { en: '7-minute workout', ko: '7분 운동' },
    description: {
      en: 'The well-known circuit of twelve exercises, 30 seconds each with 10 seconds to change. The order lets one muscle group recover while another works.',
      ko: '열두 동작을 30초씩 하고 10초씩 쉬는 유명한 서킷이에요. 한 부위가 쉬는 동안 다른 부위를 쓰도록 순서가 짜여 있어요.',
    },
    content: createStrengthContent({ isCircuit: true, setCount: 1, restSec: 10 }, [
      { exerciseId: 'jumpingJack', durationSec: 30 },
      { exerciseId: 'wallSit', durationSec: 30 },
      { exerciseId: 'pushUp', durationSec: 30 },
      { exerciseId: 'crunch', durationSec: 30 },
      { exerciseId: 'stepUp', durationSec: 30 },
      { exerciseId: 'squat', durationSec: 30 },
      { exerciseId: 'chairDip', durationSec: 30 },
      { exerciseId: 'plank', durationSec: 30 },
      { exerciseId: 'highKnees', durationSec: 30 },
      { exerciseId: 'lunge', durationSec: 30 },
      { exerciseId: 'pushUpWithRotation', durationSec: 30 },
      { exerciseId: 'sidePlank', durationSec: 30 },
    ]),
  },
  {
    id: 'dumbbellFullBody',
    level: 'intermediate',
    name: { en: 'Dumbbell full body', ko: '덤벨 전신 운동' },
    description: {
      en: 'Three sets each for your legs, back, shoulders and arms with one pair of dumbbells. Choose a weight that leaves you about two reps short of your limit.',
      ko: '덤벨 한 쌍으로 하체와 등, 어깨, 팔을 3세트씩 단련해요. 두 번쯤 더 들 수 있겠다 싶은 무게를 고르세요.',
    },
    content: createStrengthContent({ isCircuit: false, setCount: 3, restSec: 60 }, [
      { exerciseId: 'squat', repCount: 15 },
      { exerciseId: 'romanianDeadlift', repCount: 10 },
      { exerciseId: 'bentOverRow', repCount: 10 },
      { exerciseId: 'shoulderPress', repCount: 10 },
      { exerciseId: 'bicepsCurl', repCount: 12 },
    ]),
  },
  {
    id: 'dumbbellCircuit',
    level: 'advanced',
    name: { en: 'Dumbbell circuit', ko: '덤벨 서킷' },
    description: {
      en: 'Four rounds of six exercises with short rests keep your heart rate up while you lift. Go lighter than you would for ordinary sets.',
      ko: '여섯 동작을 짧게 쉬며 네 바퀴 돌아 근력과 심폐 지구력을 함께 길러요. 평소보다 가벼운 덤벨을 고르세요.',
    },
    content: createStrengthContent({ isCircuit: true, setCount: 4, restSec: 30 }, [
      { exerciseId: 'lunge', repCount: 16 },
      { exerciseId: 'bentOverRow', repCount: 12 },
      { exerciseId: 'pushUp', repCount: 15 },
      { exerciseId: 'romanianDeadlift', repCount: 12 },
      { exerciseId: 'shoulderPress', repCount: 10 },
      { exerciseId: 'plank', durationSec: 45 },
    ]),
  },
  {
    id: 'apartmentLegs',
    level: 'advanced',
    name: { en: 'Apartment leg day', ko: '조용한 하체 운동' },
    description: {
      en: 'High reps tire your legs without a single jump or weight. Every round ends with a one-minute wall sit.',
      ko: '점프도 기구도 없이 많은 횟수로 하체를 단련해요. 한 바퀴마다 1분 벽 스쿼트로 마무리해요.',
    },
    content: createStrengthContent({ isCircuit: true, setCount: 4, restSec: 30 }, [
      { exerciseId: 'squat', repCount: 20 },
      { exerciseId: 'lunge', repCount: 20 },
      { exerciseId: 'gluteBridge', repCount: 20 },
      { exerciseId: 'wallSit', durationSec: 60 },
    ]),
  },
];
