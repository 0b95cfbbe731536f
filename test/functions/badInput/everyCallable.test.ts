import { assembleExport, exportData } from '@overto/domain/accounts/exportData';
import { failureReasonSchema } from '@overto/domain/api/failure';
import { differenceBy, without } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import * as z from 'zod';
import { createFunctions } from '../../../functions/src/createFunctions';
import { newId } from '../../support/makers';
import { postOffice } from '../../support/postOffice';
import { createWorld } from '../../support/world';
import { createCircle } from './circle';
import { everyDocument } from './everyDocument';
import { mutate, mutations, placesIn, valueAt, withValueAt } from './mutations';
import { samplesFor } from './samples';

const RUNS_PER_SAMPLE = 8;
const THEIR_MARK = 'Quimby';
const REFUSALS = without(failureReasonSchema.options, 'server', 'offline');

const world = await createWorld({
  now: '2027-01-11T09:00Z',
  translator: { translate: async texts => texts.map(text => `«${text}»`) },
});
const { db, mail, call } = world;

const outside = (documents, ...collections: string[]) =>
  documents.filter(({ ref }) => !collections.includes(ref.parent.id));

const theirs = await createCircle(world, THEIR_MARK, '+12025550101');
// Anyone may ask for a code to an address or try one, and the member who left is a caller.
const theirDocuments = outside(await everyDocument(db), 'signInCodes', 'counters').filter(
  ({ ref }) => !ref.path.includes(theirs.leaver.id),
);
const theirIds = Object.values(theirs.records).map(({ id }) => id);
const theirAddresses = Object.values(theirs.records).flatMap(one => one.email ?? one.phone ?? []);
const theirExport = () => assembleExport(page => call(exportData, theirs.records.owner, page), 0);
const exportAtFirst = await theirExport();
const isTheirs = ({ ref }) =>
  theirDocuments.some(their => `${ref.path}/`.startsWith(`${their.ref.path}/`));

const ours = await createCircle(world, 'Weber', '+12025550102');
const ourDocuments = outside(
  await everyDocument(db),
  'receipts',
  'deliveries',
  'events',
  'counters',
).filter(document => !isTheirs(document));
mail.all.length = 0;

const { owner, member, kid } = ours.records;
const CALLERS = {
  owner,
  'member without Pro': member,
  'former member of theirs': theirs.leaver,
  kid,
  'unpaired device': { ...kid, deviceId: 'earlier' },
  'unproven claim to their address': { id: newId(), email: theirs.records.owner.email },
  'signed out': {},
};

const contentsOf = documents => documents.map(document => [document.ref.path, document.data()]);

function secretsIn(value: unknown, secrets: string[]): string[] {
  const text = JSON.stringify(value ?? null)
    // A sign-in token names its account in base 64.
    .replace(/eyJ[\w-]+/g, part => Buffer.from(part, 'base64url').toString())
    .toLowerCase();
  return secrets.filter(secret => text.includes(secret.toLowerCase()));
}

/** Puts our circle back, so that a deletion doesn't spare later requests from being looked at. */
async function undoChanges(label: string) {
  const present = await db.getAll(...ourDocuments.map(({ ref }) => ref));
  expect(secretsIn(contentsOf(present), [THEIR_MARK, ...theirAddresses]), label).toEqual([]);
  const changed = ourDocuments.filter((original, index) => !original.isEqual(present[index]));
  await Promise.all(changed.map(original => original.ref.set(original.data())));
}

/** Whether a request was accepted. Anything but an answer or a clear refusal fails the test. */
async function send(name: string, caller: string, request: unknown) {
  const label = `${caller} sent ${JSON.stringify(request)?.slice(0, 600)}`;
  const endpoint = { name, request: z.unknown(), response: z.unknown() };
  const outcome = await call(endpoint, { ...CALLERS[caller], ip: newId() }, request).catch(
    error => {
      expect(REFUSALS, `${label}\n${error.stack}`).toContain(error.details?.reason);
      return error.message;
    },
  );
  const secrets = [THEIR_MARK, ...theirIds, ...theirAddresses];
  expect(secretsIn(outcome, without(secrets, ...secretsIn(request, secrets))), label).toEqual([]);
  const isAccepted = typeof outcome === 'object' && outcome.results?.[0]?.status !== 'refused';
  if (isAccepted) await undoChanges(label);
  return isAccepted;
}

/** Links and codes are always ours, because to hold one of theirs is to be let in. */
const samplesOf = (name: string, { records }, caller = 'owner') =>
  samplesFor({ ...ours, records }, CALLERS[caller].id ?? owner.id)[name];

afterEach(async () => {
  await postOffice(world).deliver();
  const letters = mail.all.splice(0).filter(({ subject }) => !subject.endsWith('Overto code'));
  const documents = await everyDocument(db);
  const others = contentsOf(documents.filter(document => !isTheirs(document)));

  expect(secretsIn([letters, others], [THEIR_MARK, ...theirAddresses])).toEqual([]);
  expect(contentsOf(documents.filter(isTheirs))).toEqual(contentsOf(theirDocuments));
  expect(await theirExport()).toBe(exportAtFirst);

  // A caller picks ids, so a task of ours can share one with their group and look like a leak.
  const added = differenceBy(
    documents,
    [...theirDocuments, ...ourDocuments],
    ({ ref }) => ref.path,
  );
  const inTheWay = added.filter(({ ref }) => ['tasks', 'groups', 'stops'].includes(ref.parent.id));
  await Promise.all(inTheWay.map(({ ref }) => ref.delete()));
});

const callables = Object.entries(createFunctions(() => world.server))
  .filter(([, deployed]) => 'stream' in deployed)
  .map(([name]) => name);

test('every callable has a sample', () => {
  expect(callables.toSorted()).toEqual(Object.keys(samplesFor(ours, owner.id)).sort());
});

test.each(callables)('%s answers or refuses, and keeps out of others’ data', async name => {
  for (const [index, sample] of samplesOf(name, ours).entries()) {
    expect(await send(name, 'owner', sample), JSON.stringify(sample)).toBe(true);

    // Each caller tries the door once, and these two try every form of the request.
    for (const caller of index === 0 ? Object.keys(CALLERS) : ['former member of theirs', 'kid'])
      await send(name, caller, samplesOf(name, theirs, caller)[index]);

    const foreign = samplesOf(name, theirs)[index];
    for (const place of placesIn(foreign)) {
      const id = valueAt(foreign, place);
      if (theirIds.includes(id))
        await send(name, 'owner', withValueAt(samplesOf(name, ours)[index], place, id));
    }
  }

  const { length } = samplesOf(name, ours);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(length - 1),
      fc.oneof(fc.constant('owner'), fc.constantFrom(...Object.keys(CALLERS))),
      fc.array(mutations(theirIds), { minLength: 1, maxLength: 2 }),
      async (index, caller, changes) => {
        await send(name, caller, changes.reduce(mutate, samplesOf(name, ours, caller)[index]));
      },
    ),
    { seed: 10, numRuns: length * RUNS_PER_SAMPLE, unbiased: true, endOnFailure: true },
  );
});
