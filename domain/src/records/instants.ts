/** Fields named `at` or `…At` are epoch milliseconds in code and timestamps in Firestore. */
export function isInstantField(field: string): boolean {
  return field === 'at' || field.endsWith('At');
}

/** Returns the value to store or compare in Firestore. The SDKs write a `Date` as a timestamp. */
export function encodeValue(field: string, value: unknown): unknown {
  if (typeof value === 'number' && isInstantField(field))
    return new Date(value);
  if (Array.isArray(value))
    return value.map(element => encodeValue(field, element));
  return typeof value === 'object' && value !== null
    ? encodeFields(value)
    : value;
}

export function encodeFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      field,
      encodeValue(field, value),
    ]),
  );
}

interface Timestamp {
  toMillis: () => number;
}

function isTimestamp(value: object): value is Timestamp {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}

/** Replaces every Firestore timestamp in `value` with epoch milliseconds. */
export function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (isTimestamp(value)) return value.toMillis();
  if (Array.isArray(value)) return value.map(decodeValue);
  return Object.fromEntries(
    Object.entries(value).map(([field, child]) => [field, decodeValue(child)]),
  );
}
