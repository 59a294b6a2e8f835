import { ERRORS, type ErrorCode } from '@retail-loss/domain/errors';
import { PROBLEMS, type Problem } from '@retail-loss/domain/problems';
import { auth } from './auth';
import { billing } from './billing';
import { capture } from './capture';
import { catalogue } from './catalogue';
import { common } from './common';
import { goals } from './goals';
import { home } from './home';
import { lists } from './lists';
import { losses } from './losses';
import { record } from './record';
import { reports } from './reports';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { team } from './team';

// The API's own wording serves as the English text.
const problems: Record<Problem, string> = PROBLEMS;
const errors = Object.fromEntries(
  Object.entries(ERRORS).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const en = {
  auth,
  billing,
  capture,
  catalogue,
  common,
  goals,
  home,
  lists,
  losses,
  record,
  reports,
  settings,
  setup,
  sync,
  team,
  errors,
  problems,
};

/** Every language has exactly the keys that English has. */
export type Messages = typeof en;
