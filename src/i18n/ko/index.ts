import { backup } from './backup';
import { coach } from './coach';
import { common } from './common';
import { dates } from './dates';
import { exercises } from './exercises';
import { history } from './history';
import { launch } from './launch';
import { library } from './library';
import { pace } from './pace';
import { plan } from './plan';
import { player } from './player';
import { programs } from './programs';
import { progress } from './progress';
import { settings } from './settings';
import { summary } from './summary';
import { templates } from './templates';
import { workout } from './workout';
import { zwo } from './zwo';

export const ko = {
  backup,
  coach,
  common,
  dates,
  exercises,
  history,
  launch,
  library,
  pace,
  plan,
  player,
  programs,
  progress,
  settings,
  summary,
  templates,
  workout,
  zwo,
};
