import { isPlainObject, mapValues } from 'es-toolkit';

/** Stamped on every Firestore document as `format`. Raise it together with a migration. */
const DOCUMENT_FORMAT = 1;

// An instant is milliseconds in code and a Timestamp in Firestore. Its field's name marks it.
const INSTANT_FIELD = /^at$|At$|Until$/;

function encode(value: unknown, field: string): unknown {
  if (typeof value === 'number' && INSTANT_FIELD.test(field)) return new Date(value);
  if (Array.isArray(value)) return value.map(item => encode(item, field));
  return isPlainObject(value)
    ? mapValues(value, (inner, key) => encode(inner, String(key)))
    : value;
}

function decode(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(decode);
  if ('toMillis' in value && typeof value.toMillis === 'function')
    return Math.round(value.toMillis());
  return mapValues(value, decode);
}

export function toDocument(record: object): Record<string, unknown> {
  return { ...(encode(record, '') as object), format: DOCUMENT_FORMAT };
}

/** Only our server and our rules shape stored documents, so they are decoded and not parsed. */
export function fromDocument<T>(document: Record<string, unknown>): T {
  const { format, updatedAt, ...fields } = document;
  return decode(fields) as T;
}
