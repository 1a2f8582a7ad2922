import type { Demonstration } from '../demonstration';
import { createHighPlank } from '../posing/highPlank';
import { getRepProgress } from '../posing/tempo';

export const pushUp: Demonstration = {
  view: { azimuth: 56, elevation: 8, keyLight: 'low' },
  handShape: 'flat',
  stillPhase: 0.22,
  getPose: (phase) => createHighPlank(getRepProgress(phase)),
};
