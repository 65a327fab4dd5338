import { LOCAL_CODE } from '@vitrine/domain/core/accounts';

export const alternativesOf = (schema) =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(alternativesOf).filter(({ type }) => type !== 'null') ??
  (schema.allOf ? [mergeAll(schema.allOf)] : [schema]);

function mergeAll(parts) {
  const objects = parts.map((part) => alternativesOf(part)[0]);
  return {
    ...Object.assign({}, ...objects),
    properties: Object.assign({}, ...objects.map(({ properties }) => properties)),
    required: objects.flatMap(({ required = [] }) => required),
  };
}

const TEXT_BY_NAME = {
  email: 'someone@example.org',
  phone: '+15035550142',
  code: LOCAL_CODE,
  country: 'US',
  currency: 'USD',
  barcode: '036000291452',
  size: 'thumb',
};

/** A valid value, with only its required parts. `known` supplies real ids, secrets and a photo. */
export function validValue(anySchema, name, known) {
  const [schema] = alternativesOf(anySchema);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.format === 'uuid' || name === 'id') return known.id(name);
  if (schema.format === 'date') return '2020-02-02';
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return Math.max(
      schema.minimum ?? 1,
      Math.min(schema.maximum ?? Infinity, /Cents$/.test(name) ? 5000 : 1),
    );
  if (schema.type === 'array') {
    const length = Math.max(1, schema.minItems ?? 1);
    return (
      schema.items?.enum?.slice(0, length) ?? Array(length).fill(validValue(schema.items ?? {}, name, known))
    );
  }
  if (schema.type === 'object')
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [key, validValue(schema.properties?.[key] ?? {}, key, known)]),
    );
  return /urls?$/i.test(name) ? known.photoUrl : (known.texts[name] ?? TEXT_BY_NAME[name] ?? 'Drifter');
}

const nested = (depth) => JSON.parse(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`);

/** What no schema allows, or no column holds. */
export const MALFORMED = [
  ...[null, true, -1, 1.5, 1e308, '', [], {}, [[]], [null], { length: 1e9 }, nested(500)],
  ...['a\0b', '\ud800', 'x'.repeat(100_000), 'NaN', '1e999'],
];

const DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2023-02-29', '+275760-09-13'];
export const EXTREME_KEYS = [
  ...[2 ** 31, -(2 ** 53) + 1, 1e308, 0.5, null, '', 'Drifter', 'a\0b', 'NaN', '1'.repeat(30)],
  ...DATES.flatMap((date) => [date, `${date}T00:00:00.000Z`]),
];

/** Syntax of the places that text goes to, and characters that grow or vanish when they are folded. */
const ODD_TEXT = [
  `'"\\%_&|!:*()<>[]{},$1 --`,
  '\\',
  '#',
  '__proto__',
  'constructor',
  '\u200b\u0301',
  'a\r\nb\u2028\u001b\uffff',
  '9'.repeat(20),
];
/** Hard to compress, so that it can outgrow an index entry. */
const varied = (length) =>
  Array.from({ length }, (_, index) => String.fromCharCode(0x4e00 + ((index * 7919) % 20_000))).join('');

/** Values at the edges of a schema. Most pass its check, and so reach the service. */
export function extremeValues(schema, valid) {
  const choices = schema.enum ?? ('const' in schema && [schema.const]);
  if (choices) return choices;
  if (schema.format === 'uuid') return ['00000000-0000-0000-0000-000000000000', valid.toUpperCase()];
  if (schema.format?.startsWith('date'))
    return DATES.map((date) => (schema.format === 'date' ? date : `${date}T23:59:59Z`));
  if (schema.type === 'boolean') return [true, false];
  if (schema.type === 'integer' || schema.type === 'number') {
    const { minimum = -(2 ** 53) + 1, maximum = 2 ** 53 - 1 } = schema;
    return [minimum, maximum, maximum + 1, 0, 2 ** 15, 2 ** 31, 0.5];
  }
  if (schema.type === 'array') return [[], Array(Math.min(schema.maxItems ?? 70_000, 70_000)).fill(valid[0])];
  if (schema.type === 'object') {
    const entry = schema.additionalProperties?.type === 'string' ? 'Drifter' : true;
    const keys = ['', 'constructor', 'toString', '0', ODD_TEXT[0], varied(40)];
    return schema.properties ? [{}] : keys.map((key) => ({ [key]: entry }));
  }
  const length = Math.min(schema.maxLength ?? 3000, 20_000);
  const filled = (unit) => unit.repeat(length).slice(0, length);
  if (schema.pattern) return [valid, `${valid}0`, valid.replace(/[\da-f]/g, 'f'), valid.replace(/\w/g, 'Z')];
  return [...ODD_TEXT, varied(length), filled('ﷺ'), filled('a ')];
}

/** Every place in a schema, with a way to put a value there. Optional parents are filled in on the way. */
export function* placesIn(anySchema, current, name, known, put = (value) => value) {
  for (const schema of alternativesOf(anySchema)) {
    const fits = Array.isArray(current) === (schema.type === 'array');
    const valid = (fits ? current : undefined) ?? validValue(schema, name, known);
    yield { name, schema, valid, put };
    if (schema.type === 'array' && schema.items)
      yield* placesIn(schema.items, valid[0], name, known, (value) => put([value, ...valid.slice(1)]));
    const { propertyNames, additionalProperties, properties = {} } = schema;
    const free = additionalProperties?.type && { [propertyNames?.enum?.[0] ?? 'set']: additionalProperties };
    for (const [key, part] of Object.entries({ ...properties, ...free }))
      yield* placesIn(part, valid[key], key, known, (value) => put({ ...valid, [key]: value }));
  }
}
