import type { ExerciseId } from '@/domain/exercise/exercise';

/** `large` and `small` are looping GIFs; `still` is one frame. */
export type DemoVariant = 'large' | 'small' | 'still';

// Metro bundles an asset only if its path is a literal.
export const exerciseAssets: Record<ExerciseId, Record<DemoVariant, number>> = {
  squat: {
    large: require('../../assets/exercises/large/squat.gif'),
    small: require('../../assets/exercises/small/squat.gif'),
    still: require('../../assets/exercises/still/squat.png'),
  },
  lunge: {
    large: require('../../assets/exercises/large/lunge.gif'),
    small: require('../../assets/exercises/small/lunge.gif'),
    still: require('../../assets/exercises/still/lunge.png'),
  },
  gluteBridge: {
    large: require('../../assets/exercises/large/gluteBridge.gif'),
    small: require('../../assets/exercises/small/gluteBridge.gif'),
    still: require('../../assets/exercises/still/gluteBridge.png'),
  },
  wallSit: {
    large: require('../../assets/exercises/large/wallSit.gif'),
    small: require('../../assets/exercises/small/wallSit.gif'),
    still: require('../../assets/exercises/still/wallSit.png'),
  },
  stepUp: {
    large: require('../../assets/exercises/large/stepUp.gif'),
    small: require('../../assets/exercises/small/stepUp.gif'),
    still: require('../../assets/exercises/still/stepUp.png'),
  },
  pushUp: {
    large: require('../../assets/exercises/large/pushUp.gif'),
    small: require('../../assets/exercises/small/pushUp.gif'),
    still: require('../../assets/exercises/still/pushUp.png'),
  },
  pushUpWithRotation: {
    large: require('../../assets/exercises/large/pushUpWithRotation.gif'),
    small: require('../../assets/exercises/small/pushUpWithRotation.gif'),
    still: require('../../assets/exercises/still/pushUpWithRotation.png'),
  },
  chairDip: {
    large: require('../../assets/exercises/large/chairDip.gif'),
    small: require('../../assets/exercises/small/chairDip.gif'),
    still: require('../../assets/exercises/still/chairDip.png'),
  },
  crunch: {
    large: require('../../assets/exercises/large/crunch.gif'),
    small: require('../../assets/exercises/small/crunch.gif'),
    still: require('../../assets/exercises/still/crunch.png'),
  },
  plank: {
    large: require('../../assets/exercises/large/plank.gif'),
    small: require('../../assets/exercises/small/plank.gif'),
    still: require('../../assets/exercises/still/plank.png'),
  },
  sidePlank: {
    large: require('../../assets/exercises/large/sidePlank.gif'),
    small: require('../../assets/exercises/small/sidePlank.gif'),
    still: require('../../assets/exercises/still/sidePlank.png'),
  },
  jumpingJack: {
    large: require('../../assets/exercises/large/jumpingJack.gif'),
    small: require('../../assets/exercises/small/jumpingJack.gif'),
    still: require('../../assets/exercises/still/jumpingJack.png'),
  },
  highKnees: {
    large: require('../../assets/exercises/large/highKnees.gif'),
    small: require('../../assets/exercises/small/highKnees.gif'),
    still: require('../../assets/exercises/still/highKnees.png'),
  },
  burpee: {
    large: require('../../assets/exercises/large/burpee.gif'),
    small: require('../../assets/exercises/small/burpee.gif'),
    still: require('../../assets/exercises/still/burpee.png'),
  },
  bicepsCurl: {
    large: require('../../assets/exercises/large/bicepsCurl.gif'),
    small: require('../../assets/exercises/small/bicepsCurl.gif'),
    still: require('../../assets/exercises/still/bicepsCurl.png'),
  },
  shoulderPress: {
    large: require('../../assets/exercises/large/shoulderPress.gif'),
    small: require('../../assets/exercises/small/shoulderPress.gif'),
    still: require('../../assets/exercises/still/shoulderPress.png'),
  },
  bentOverRow: {
    large: require('../../assets/exercises/large/bentOverRow.gif'),
    small: require('../../assets/exercises/small/bentOverRow.gif'),
    still: require('../../assets/exercises/still/bentOverRow.png'),
  },
  romanianDeadlift: {
    large: require('../../assets/exercises/large/romanianDeadlift.gif'),
    small: require('../../assets/exercises/small/romanianDeadlift.gif'),
    still: require('../../assets/exercises/still/romanianDeadlift.png'),
  },
};
