import * as afterGame from './afterGame';
import * as common from './common';
import * as data from './data';
import * as fixes from './fixes';
import * as liveGame from './liveGame';
import * as rules from './rules';
import * as setup from './setup';

// The app's wording, nested by screen. The plays' names are in the event table, and the Guide's
// prose is in screens/GuideScreen/prose.
export const strings = {
  ...common,
  ...setup,
  ...liveGame,
  ...fixes,
  ...afterGame,
  ...data,
  ...rules,
};
