import { emailSchema } from '@overto/domain/text/schemas';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { extendPro } from './extendPro';

const MOST_DAYS = 3_650;

const argumentsSchema = z.tuple([
  z.string(),
  emailSchema,
  z.coerce.number().int().min(1).max(MOST_DAYS),
]);

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

const [projectId, email, days] =
  argumentsSchema.safeParse(process.argv.slice(2)).data ??
  fail(`Usage: npm run pro -- <project id> <email address> <days, 1 to ${MOST_DAYS}>`);

const db = getFirestore(initializeApp({ projectId }));
const proUntil =
  (await extendPro(db, email, days, Date.now())) ??
  fail(`${email} has no account in ${projectId}.`);
console.log(`${email} has Pro until ${new Date(proUntil).toISOString()}.`);
