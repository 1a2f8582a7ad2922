import type { ExerciseId } from '@/domain/exercise/exercise';

/**
 * `large` and `small` are looping GIFs, and `still` is one of their frames. `thumbnail` is small
 * and framed tightly on one pose, so the figure would change size if it replaced a GIF.
 */
export type DemoVariant = 'large' | 'small' | 'still' | 'thumbnail';

// Metro bundles an asset only if its path is a literal.
export const exerciseAssets: Record<ExerciseId, Record<DemoVariant, number>> = {
  squat: {
    large: require('../../assets/exercises/large/squat.gif'),
    small: require('../../assets/exercises/small/squat.gif'),
    still: require('../../assets/exercises/still/squat.png'),
    thumbnail: require('../../assets/exercises/thumbnail/squat.png'),
  },
  lunge: {
    large: require('../../assets/exercises/large/lunge.gif'),
    small: require('../../assets/exercises/small/lunge.gif'),
    still: require('../../assets/exercises/still/lunge.png'),
    thumbnail: require('../../assets/exercises/thumbnail/lunge.png'),
  },
  gluteBridge: {
    large: require('../../assets/exercises/large/gluteBridge.gif'),
    small: require('../../assets/exercises/small/gluteBridge.gif'),
    still: require('../../assets/exercises/still/gluteBridge.png'),
    thumbnail: require('../../assets/exercises/thumbnail/gluteBridge.png'),
  },
  wallSit: {
    large: require('../../assets/exercises/large/wallSit.gif'),
    small: require('../../assets/exercises/small/wallSit.gif'),
    still: require('../../assets/exercises/still/wallSit.png'),
    thumbnail: require('../../assets/exercises/thumbnail/wallSit.png'),
  },
  stepUp: {
    large: require('../../assets/exercises/large/stepUp.gif'),
    small: require('../../assets/exercises/small/stepUp.gif'),
    still: require('../../assets/exercises/still/stepUp.png'),
    thumbnail: require('../../assets/exercises/thumbnail/stepUp.png'),
  },
  pushUp: {
    large: require('../../assets/exercises/large/pushUp.gif'),
    small: require('../../assets/exercises/small/pushUp.gif'),
    still: require('../../assets/exercises/still/pushUp.png'),
    thumbnail: require('../../assets/exercises/thumbnail/pushUp.png'),
  },
  pushUpWithRotation: {
    large: require('../../assets/exercises/large/pushUpWithRotation.gif'),
    small: require('../../assets/exercises/small/pushUpWithRotation.gif'),
    still: require('../../assets/exercises/still/pushUpWithRotation.png'),
    thumbnail: require('../../assets/exercises/thumbnail/pushUpWithRotation.png'),
  },
  chairDip: {
    large: require('../../assets/exercises/large/chairDip.gif'),
    small: require('../../assets/exercises/small/chairDip.gif'),
    still: require('../../assets/exercises/still/chairDip.png'),
    thumbnail: require('../../assets/exercises/thumbnail/chairDip.png'),
  },
  crunch: {
    large: require('../../assets/exercises/large/crunch.gif'),
    small: require('../../assets/exercises/small/crunch.gif'),
    still: require('../../assets/exercises/still/crunch.png'),
    thumbnail: require('../../assets/exercises/thumbnail/crunch.png'),
  },
  plank: {
    large: require('../../assets/exercises/large/plank.gif'),
    small: require('../../assets/exercises/small/plank.gif'),
    still: require('../../assets/exercises/still/plank.png'),
    thumbnail: require('../../assets/exercises/thumbnail/plank.png'),
  },
  sidePlank: {
    large: require('../../assets/exercises/large/sidePlank.gif'),
    small: require('../../assets/exercises/small/sidePlank.gif'),
    still: require('../../assets/exercises/still/sidePlank.png'),
    thumbnail: require('../../assets/exercises/thumbnail/sidePlank.png'),
  },
  jumpingJack: {
    large: require('../../assets/exercises/large/jumpingJack.gif'),
    small: require('../../assets/exercises/small/jumpingJack.gif'),
    still: require('../../assets/exercises/still/jumpingJack.png'),
    thumbnail: require('../../assets/exercises/thumbnail/jumpingJack.png'),
  },
  highKnees: {
    large: require('../../assets/exercises/large/highKnees.gif'),
    small: require('../../assets/exercises/small/highKnees.gif'),
    still: require('../../assets/exercises/still/highKnees.png'),
    thumbnail: require('../../assets/exercises/thumbnail/highKnees.png'),
  },
  burpee: {
    large: require('../../assets/exercises/large/burpee.gif'),
    small: require('../../assets/exercises/small/burpee.gif'),
    still: require('../../assets/exercises/still/burpee.png'),
    thumbnail: require('../../assets/exercises/thumbnail/burpee.png'),
  },
  bicepsCurl: {
    large: require('../../assets/exercises/large/bicepsCurl.gif'),
    small: require('../../assets/exercises/small/bicepsCurl.gif'),
    still: require('../../assets/exercises/still/bicepsCurl.png'),
    thumbnail: require('../../assets/exercises/thumbnail/bicepsCurl.png'),
  },
  shoulderPress: {
    large: require('../../assets/exercises/large/shoulderPress.gif'),
    small: require('../../assets/exercises/small/shoulderPress.gif'),
    still: require('../../assets/exercises/still/shoulderPress.png'),
    thumbnail: require('../../assets/exercises/thumbnail/shoulderPress.png'),
  },
  bentOverRow: {
    large: require('../../assets/exercises/large/bentOverRow.gif'),
    small: require('../../assets/exercises/small/bentOverRow.gif'),
    still: require('../../assets/exercises/still/bentOverRow.png'),
    thumbnail: require('../../assets/exercises/thumbnail/bentOverRow.png'),
  },
  romanianDeadlift: {
    large: require('../../assets/exercises/large/romanianDeadlift.gif'),
    small: require('../../assets/exercises/small/romanianDeadlift.gif'),
    still: require('../../assets/exercises/still/romanianDeadlift.png'),
    thumbnail: require('../../assets/exercises/thumbnail/romanianDeadlift.png'),
  },
};
