import type { Messages } from '../en';
import { auth } from './auth';
import { billing } from './billing';
import { capture } from './capture';
import { catalogue } from './catalogue';
import { common } from './common';
import { errors } from './errors';
import { goals } from './goals';
import { home } from './home';
import { lists } from './lists';
import { losses } from './losses';
import { problems } from './problems';
import { record } from './record';
import { reports } from './reports';
import { settings } from './settings';
import { setup } from './setup';
import { sync } from './sync';
import { team } from './team';

export const ptBR: Messages = {
  auth,
  billing,
  capture,
  catalogue,
  common,
  errors,
  goals,
  home,
  lists,
  losses,
  problems,
  record,
  reports,
  settings,
  setup,
  sync,
  team,
};
