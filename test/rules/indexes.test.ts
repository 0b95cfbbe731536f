import { difference } from 'es-toolkit';
import ts from 'typescript';
import { describe, expect, test, vi } from 'vitest';
import configuration from '../../firestore.indexes.json';
import { DOCUMENT_ID, isServed, QueryShape, usableIndexes } from './support/queryShape';

// The emulator runs any query without an index, so queries are checked against the file instead.
vi.doMock('firebase/firestore', () => ({
  collection: (_, ...path) => new QueryShape(path.join('/')),
  query: (base, ...steps) => steps.reduce((shape, step) => step(shape), base),
  where: (field, operator) => shape => shape.where(field, operator),
  orderBy: (field, direction) => shape => shape.orderBy(field, direction),
  limit: () => shape => shape,
  documentId: () => DOCUMENT_ID,
}));

const db = {
  collection: path => new QueryShape(path),
  collectionGroup: name => new QueryShape(name, 'COLLECTION_GROUP'),
};

const QUERY_FILE = /functions\/src\/.*\/store\.ts$|app\/src\/services\/queries\//;

/** For a function that takes the name of its collection. */
const COLLECTIONS = { leftoversOf: ['linkTokens', 'translations', 'marks'] };

const sources = Object.entries(
  import.meta.glob(['../../{app,functions}/src/**/*.{ts,tsx}', '!**/*.test.*'], {
    query: '?raw',
    import: 'default',
    eager: true,
  }),
);

/** Calls each function that a file exports, with a number or a text for each parameter. */
async function queriesIn([path, source]) {
  const declared = ts.createSourceFile(path, source, ts.ScriptTarget.Latest).statements;
  const functions = Object.values(await import(path)).filter(value => typeof value === 'function');
  return functions.flatMap(build => {
    const [, ...parameters] = declared.find(({ name }) => name?.text === build.name).parameters;
    const [first, ...rest] = parameters.map(({ type }) =>
      type.kind === ts.SyntaxKind.NumberKeyword ? 1 : 'x',
    );
    return (COLLECTIONS[build.name] ?? [first])
      .map(argument => ({ name: `${build.name} in ${path}`, shape: build(db, argument, ...rest) }))
      .filter(({ shape }) => shape instanceof QueryShape);
  });
}

const queries = [];
for (const file of sources.filter(([path]) => QUERY_FILE.test(path)))
  queries.push(...(await queriesIn(file)));

test('every query of the app and the server has its index', () => {
  expect(queries.map(({ name }) => name.split(' ')[0])).toEqual(
    expect.arrayContaining(['tasksChangedSince', 'userWithEmail']),
  );
  const unserved = queries.filter(({ shape }) => !isServed(shape, configuration));
  expect(unserved.map(({ name }) => name)).toEqual([]);
});

test('every composite index is used by some query', () => {
  const used = queries.flatMap(({ shape }) => usableIndexes(shape, configuration));
  expect(difference(configuration.indexes, used)).toEqual([]);
});

test('no query is filtered or ordered where these tests would miss it', () => {
  const clause = /\bwhere\(|\.orderBy\((?!FieldPath\.documentId\(\)\))|\borderBy\(['"]/;
  const strays = sources.filter(([path, source]) => !QUERY_FILE.test(path) && clause.test(source));
  expect(strays.map(([path]) => path)).toEqual([]);
});

describe('with automatic indexes alone', () => {
  const bare = {
    indexes: [],
    fieldOverrides: [{ collectionGroup: 'a', fieldPath: 'long', indexes: [] }],
  };
  const a = db.collection('a');

  test.each([
    ['two matches', true, a.where('x', '==').where('y', 'array-contains')],
    ['a range in its own order', true, a.where('x', '>').where('x', '<').orderBy('x', 'desc')],
    ['a match in order of id', true, a.where('x', 'in').orderBy(DOCUMENT_ID)],
    ['a match and a range', false, a.where('x', '==').where('y', '>')],
    ['a match and an order', false, a.where('x', '==').orderBy('y')],
    ['a match across collections', false, db.collectionGroup('a').where('x', '==')],
    ['a match inside an exempt map', false, a.where('long.x', '==')],
  ])('%s is served: %s', (_, expected, shape) => expect(isServed(shape, bare)).toBe(expected));
});
