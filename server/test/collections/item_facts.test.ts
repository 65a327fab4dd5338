import { factsThatAre } from '@vitrine/domain/collections/fact_table';
import {
  FACT_SQL_TYPES,
  PRIVATE_FACTS,
  PUBLIC_FACTS,
  SEARCHED_FACTS,
} from '@vitrine/domain/collections/item_facts';
import { expect, test } from 'vitest';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile();

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
const columns = await server.sql(`
  select attname as name, format_type(atttypid, atttypmod) as type, pg_get_expr(adbin, adrelid) as expression
  from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  where attrelid = 'items'::regclass and attnum > 0 and not attisdropped`);
const expressionOf = (column) => columns.find(({ name }) => name === column).expression;

function factsReadBy(column) {
  const words = expressionOf(column)
    .replace(/'[^']*'/g, '')
    .match(/\w+/g);
  return columns
    .filter(({ name }) => words.includes(name))
    .map(({ name }) => camelCase(name))
    .sort();
}

test('each fact has a column of the type that it declares', () => {
  const types = Object.fromEntries(columns.map(({ name, type }) => [camelCase(name), type]));
  expect(types).toMatchObject(FACT_SQL_TYPES);
});

test('visitors search exactly the facts that are searched and public, and owners the rest too', () => {
  const searched = Object.groupBy(SEARCHED_FACTS.toSorted(), (fact) =>
    PUBLIC_FACTS.some((open) => open === fact) ? 'open' : 'secret',
  );
  expect(factsReadBy('search_text')).toEqual(searched.open);
  expect(factsReadBy('private_text')).toEqual(searched.secret);
  const parts = [...expressionOf('private_text').matchAll(/private ->>? '(\w+)'/g)].map((match) => match[1]);
  expect(parts.sort()).toEqual(factsThatAre('searched', PRIVATE_FACTS).sort());
});
