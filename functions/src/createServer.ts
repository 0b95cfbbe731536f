import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { chatCompletionsModel } from './assistant/model/chatCompletionsModel';
import { bundledPlaces } from './assistant/plan/bundledPlaces';
import { smtpMailer } from './delivery/smtpMailer';
import type { Server } from './platform/server';
import type { Settings } from './platform/settings';
import { modelTranslator } from './translation/modelTranslator';

/** The server with all its real adapters. */
export function createServer(app: App, settings: Settings): Server {
  const model = chatCompletionsModel(settings);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now: () => Date.now(),
    settings,
    mailer: smtpMailer(settings),
    model,
    translator: model && modelTranslator(model),
    places: bundledPlaces,
  };
}
