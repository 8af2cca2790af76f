import type { Endpoint } from '@pasyal/core/contracts/endpoint';

const UNKNOWN_ID = '7d3f1c9e-2b4a-4c6d-8e5f-0a1b2c3d4e5f';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  {},
  [],
  ['a', 'b'],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];
const NUMBERS = [-1, 0, 0.001, 99.999, 1e6, 1e9, 2 ** 31, -(2 ** 53 - 1), 2 ** 53 - 1, 1e308];
const STRINGS = [
  '',
  ' ',
  'a\0b',
  'a\ud800b',
  `%_\\'"&|!():*<{,}$1`,
  'ŉ ℀ ﷺ ß 😀\u0301',
  '__proto__',
  '9'.repeat(40),
  'a'.repeat(5_000),
];
const DATES = [
  '0000-01-01',
  '2000-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
  '24:00',
  '0000-01-01T00:00:00Z',
  '2000-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.999999999-23:59',
];
const IDS = [UNKNOWN_ID, '00000000-0000-0000-0000-000000000000'];
const SORT_KEYS = [
  [],
  ...DATES.map(date => [date, UNKNOWN_ID]),
  ...['a', 'a\0b', 'a\ud800b', 2 ** 53 - 1, 0.5].flatMap(value => [
    [value, UNKNOWN_ID],
    [true, value, UNKNOWN_ID],
    [false, value, UNKNOWN_ID],
    ['a', value, UNKNOWN_ID],
    [value, 2 ** 31 - 1, UNKNOWN_ID],
  ]),
];
const CURSORS = SORT_KEYS.map(key => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Returns the path and the value of every field of `container`, nested ones included. */
function listFields(container, parentPath = []) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, validValue]) => {
    const path = [...parentPath, key];
    return [{ path, validValue }, ...listFields(validValue, path)];
  });
}

function listCorruptValues({ path, validValue }, existingIds: string[]) {
  const values = [...WRONG_TYPES, ...NUMBERS, ...STRINGS];
  if (path[0] === 'cursor') values.push(...CURSORS);
  if (path.some(key => /^id$|Ids?$/.test(key))) values.push(...IDS, ...existingIds);
  if (/(At|Date|Time|From|To)$/.test(path[0])) values.push(...DATES);
  if (typeof validValue === 'string') values.push(validValue.toUpperCase());
  if (validValue !== undefined) values.push([validValue, validValue].flat());
  return values;
}

/** Returns each pair of a field and a boundary or malformed value. Omitted fields are included. */
export function listCorruptions(endpoint: Endpoint, validInput: object, existingIds: string[]) {
  const names = Object.keys(endpoint.request.shape);
  const fields = listFields(Object.fromEntries(names.map(name => [name, validInput[name]])));
  return fields.flatMap(field =>
    listCorruptValues(field, existingIds).map(value => ({ path: field.path, value })),
  );
}

export function applyCorruption(validInput: object, { path, value }) {
  const input = structuredClone(validInput);
  path.slice(0, -1).reduce((container, key) => container[key], input)[path.at(-1)] = value;
  return input;
}
