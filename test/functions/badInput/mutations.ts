import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';

export type Place = string[];

export interface Mutation {
  /** Which of a request's places it changes, counted round and round. */
  place: number;
  change(value: unknown): unknown;
}

const WRONG_TYPES = [undefined, null, true, 0, 'x', [], [[]], {}, { length: 1e9 }];
const OVERSIZED = ['x'.repeat(100_000), `a${'\u0301\u0323'.repeat(5_000)}`, Array(3_000).fill('x')];
const NUMBERS = [-1, 0, 0.5, 90, -90, 180, 1e308, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
const DAYS = ['0000-01-01', '2000-01-01', '2027-02-30', '2199-12-31', '9999-12-31'];
const PATHS = ['a/b', 'a/b/c/d', 'tasks/__x__', 'tasks/a/tasks/b', 'users/a/marks/b'];
const TEXTS = [
  ...['', ' ', '..', '__x__', '__proto__', 'constructor', 'toString', 'en-', 'en-_', '24:00'],
  ...['\0', '\ud83d', '🙂', '(\\', '$& {{name}}', '<b>\r\nBcc: all@example.com'],
];

/** The request itself, and every value inside it. */
export function placesIn(value: unknown): Place[] {
  const inside = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [[], ...inside.flatMap(([key, inner]) => placesIn(inner).map(rest => [key, ...rest]))];
}

export function valueAt(request: unknown, place: Place): unknown {
  return get({ request }, ['request', ...place]);
}

export function withValueAt(request: unknown, place: Place, value: unknown): unknown {
  return set(structuredClone({ request }), ['request', ...place], value).request;
}

export function mutate(request: unknown, { place: count, change }: Mutation): unknown {
  const places = placesIn(request);
  const place = places[count % places.length];
  return withValueAt(request, place, change(valueAt(request, place)));
}

/** Odd values of the same sort, which have the best chance of getting past a schema. */
function lookalikesOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return [[], [...value, ...value]];
  if (typeof value === 'number') return NUMBERS;
  if (typeof value === 'boolean') return [!value];
  if (typeof value !== 'string') return [{ ...value, proUntil: 1e13, participantIds: [] }];
  if (/^\d{4}-/.test(value)) return DAYS;
  return value.includes('/') ? [...PATHS, 'constructor'] : TEXTS;
}

export function mutations(foreignIds: string[]): fc.Arbitrary<Mutation> {
  const replacedBy = (values: unknown[]) => fc.constantFrom(...values).map(value => () => value);
  const lookalike = fc.nat().map(count => (value: unknown) => {
    const lookalikes = lookalikesOf(value);
    return lookalikes[count % lookalikes.length];
  });
  const change = fc.oneof(
    { arbitrary: lookalike, weight: 4 },
    ...[WRONG_TYPES, OVERSIZED, foreignIds].map(replacedBy),
  );
  return fc.record({ place: fc.nat(), change });
}
