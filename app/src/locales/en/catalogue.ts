import { ask } from './ask';
import { common, dates, pro } from './common';
import { failures, problems, refusals } from './errors';
import { form, people } from './form';
import { groups } from './groups';
import { kids } from './kids';
import { lists, needs } from './lists';
import { notes } from './notes';
import { plan } from './plan';
import { settings } from './settings';
import { signIn } from './signIn';
import { notices, sync } from './sync';
import { actions, checkIn, events, task } from './task';
import { writers } from './writers';

export const en = {
  common,
  dates,
  problems,
  failures,
  refusals,
  sync,
  notices,
  lists,
  needs,
  task,
  actions,
  events,
  form,
  people,
  checkIn,
  pro,
  signIn,
  settings,
  groups,
  kids,
  ask,
  notes,
  writers,
  plan,
};
