import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AssistantModel } from '../assistant/model/assistantModel';
import type { PlaceSource } from '../assistant/plan/placeSource';
import type { Mailer } from '../delivery/mailer';
import type { Translator } from '../translation/translator';
import type { Settings } from './settings';

/** All that a handler can reach. An entry point builds it. */
export interface Server {
  db: Firestore;
  auth: Auth;
  now(): number;
  settings: Settings;
  mailer: Mailer;
  model: AssistantModel | null;
  translator: Translator | null;
  places: PlaceSource;
}

/** Secrets exist only while a function runs, so the server is built on first use. */
export type GetServer = () => Server;
