import { isEqual, isSubset, uniq } from 'es-toolkit';

const MATCHES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const AUTOMATIC = ['ASCENDING', 'DESCENDING', 'CONTAINS'].map(order => ({
  order,
  queryScope: 'COLLECTION',
}));

export const DOCUMENT_ID = '__name__';

/** Stands in for a query, and keeps only what decides which index it needs. */
export class QueryShape {
  constructor(
    readonly path: string,
    readonly scope = 'COLLECTION',
    readonly filters: string[][] = [],
    readonly orders: string[][] = [],
  ) {}

  where = (field, operator) =>
    new QueryShape(
      this.path,
      this.scope,
      [...this.filters, [String(field), operator]],
      this.orders,
    );
  orderBy = (field, direction = 'asc') =>
    new QueryShape(this.path, this.scope, this.filters, [
      ...this.orders,
      [String(field), ORDERS[direction]],
    ]);
  limit = () => this;
  select = () => this;
  withConverter = () => this;
  doc = () => null;
}

/** Fields that must match, then the order in which the index must be read. */
function needsOf({ filters, orders }: QueryShape) {
  const matched = filters.filter(
    ([field, operator]) => operator in MATCHES && field !== DOCUMENT_ID,
  );
  const ranged = filters.filter(([, operator]) => !(operator in MATCHES)).map(([field]) => field);
  const lastOrder = orders.at(-1)?.[1] ?? ORDERS.asc;
  const implied = uniq(ranged)
    .sort()
    .filter(field => !orders.some(([ordered]) => ordered === field));
  const sorted = [...orders, ...implied.map(field => [field, lastOrder])];
  return {
    matched: matched.map(([field, operator]) => `${field} ${MATCHES[operator]}`),
    // Every index ends with the document's id, in the direction of its last field.
    sorted: sorted
      .filter(
        ([field, order], at) =>
          field !== DOCUMENT_ID || order !== (sorted[at - 1]?.[1] ?? ORDERS.asc),
      )
      .map(pair => pair.join(' ')),
  };
}

function indexesOn({ path, scope, filters, orders }: QueryShape, { indexes, fieldOverrides }) {
  const isHere = ({ collectionGroup }) => collectionGroup === path.split('/').at(-1);
  const singles = [...filters, ...orders].flatMap(([fieldPath]) => {
    // An override of a map holds for the fields inside it.
    const override = fieldOverrides.find(
      each => isHere(each) && `${fieldPath}.`.startsWith(`${each.fieldPath}.`),
    );
    const modes = fieldPath === DOCUMENT_ID ? [] : (override?.indexes ?? AUTOMATIC);
    return modes.map(mode => ({ ...mode, fields: [{ ...mode, fieldPath }] }));
  });
  return [...singles, ...indexes.filter(isHere)].filter(({ queryScope }) => queryScope === scope);
}

const fieldsOf = ({ fields }) =>
  fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);

/** Those that match some of the query's fields and then end in its order. */
export function usableIndexes(shape: QueryShape, configuration) {
  const { matched, sorted } = needsOf(shape);
  return indexesOn(shape, configuration).filter(index => {
    const fields = fieldsOf(index);
    const split = Math.max(0, fields.length - sorted.length);
    return isEqual(fields.slice(split), sorted) && isSubset(matched, fields.slice(0, split));
  });
}

/** Firestore merges usable indexes, so between them they must match every field. */
export function isServed(shape: QueryShape, configuration) {
  const { matched, sorted } = needsOf(shape);
  return isSubset(usableIndexes(shape, configuration).flatMap(fieldsOf), [...matched, ...sorted]);
}
