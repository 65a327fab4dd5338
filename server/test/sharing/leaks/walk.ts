import { hash } from 'node:crypto';
import { ok } from '#test/server.ts';
import { SECRET, textInside } from './markers.ts';

/** Every route that the server describes, so that a new one is walked without being listed here. */
export async function listOperations(client) {
  const { paths } = await ok(client.get('/openapi.json'));
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      path,
      parameters,
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
  );
}

/** Values worth trying for a schema: each choice of a fixed list, and otherwise the id in hand or the secret. */
function valuesOf(schema, id) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return alternatives.filter(({ type }) => type !== 'null').flatMap((one) => valuesOf(one, id));
  if (schema.allOf) return [Object.assign({}, ...schema.allOf.map((part) => valuesOf(part, id)[0]))];
  if (schema.enum || 'const' in schema) return schema.enum ?? [schema.const];
  if (schema.format === 'uuid') return [id];
  if (schema.type === 'boolean') return [true];
  if (schema.type === 'integer' || schema.type === 'number') return [Math.max(1, schema.minimum ?? 1)];
  if (schema.type === 'array') return [valuesOf(schema.items ?? {}, id).slice(0, 1)];
  if (schema.type !== 'object') return [SECRET];
  const wanted = Object.entries(schema.properties ?? {}).filter(
    ([name]) => schema.required?.includes(name) || /Ids?$|^ids$/.test(name),
  );
  const choices = wanted.map(([name, part]) => [name, valuesOf(part, id)]);
  const first = Object.fromEntries(choices.map(([name, values]) => [name, values[0]]));
  // What a kind field says decides what the id beside it is taken for.
  const kinds = choices.filter(([name]) => /kind$/i.test(name));
  return [
    first,
    ...kinds.flatMap(([name, values]) => values.slice(1).map((value) => ({ ...first, [name]: value }))),
  ];
}

function urlsOf({ path, parameters }, id, photoIds) {
  return parameters
    .filter((parameter) => parameter.in === 'path')
    .reduce(
      (urls, { name, schema }) => {
        const ids = path.startsWith('/media/') ? photoIds : [id];
        const values = { id: ids, photoId: photoIds, size: ['thumb'] }[name] ?? valuesOf(schema, id);
        return urls.flatMap((url) => values.map((value) => url.replace(`{${name}}`, value)));
      },
      [path],
    );
}

function queriesOf({ parameters }, id) {
  const singles = parameters
    .filter((parameter) => parameter.in === 'query')
    .flatMap(({ name, schema }) => valuesOf(schema, id).map((value) => `${name}=${value}`));
  const misspelt = singles.includes(`q=${SECRET}`) ? [`q=${SECRET.replace('c', 'k')}`, `q=%23${SECRET}`] : [];
  const bySecret = singles.some((single) => single.startsWith('sort='))
    ? ['sort=value', 'sort=paid&order=asc']
    : [];
  return [...singles, ...misspelt, ...bySecret];
}

async function ask(client, method, url, body) {
  const reply = await client.send(method, url, body);
  const content = Buffer.isBuffer(reply.body) ? reply.body : Buffer.from(JSON.stringify(reply.body));
  const inside = await textInside(content);
  // The time of the reply, and of an archive's making, is all that may differ between two walks.
  const clock = content.toString('latin1', 0, 2) === 'PK' ? /\d{4}-\d\d-\d\dT[\d:.]+Z/g : /"now":"[^"]+"/g;
  return {
    request: `${method} ${url} ${body ? JSON.stringify(body) : ''}`.trim(),
    status: reply.status,
    text: JSON.stringify([...reply.headers]) + inside,
    digest: `${reply.status} ${hash('md5', inside.replace(clock, ''))}`,
  };
}

/** Calls one route with each id, and each route that answers again with each of its query's values. */
export async function walkOperation(client, operation, ids, photoIds) {
  const { method, bodySchema } = operation;
  const asked = new Set();
  const askOnce = async (url, body) => {
    const request = url + JSON.stringify(body);
    if (asked.has(request)) return [];
    asked.add(request);
    return [await ask(client, method, url, body)];
  };
  const replies = [];
  const bodiesFor = (id) => (bodySchema ? valuesOf(bodySchema, id) : [undefined]).map((body) => [id, body]);
  for (const [id, body] of ids.flatMap(bodiesFor)) {
    const calls = urlsOf(operation, id, photoIds).map(async (url) => {
      const bare = await askOnce(url, body);
      if (method !== 'GET' || [401, 404].includes(bare[0]?.status)) return bare;
      return [
        ...bare,
        ...(await Promise.all(queriesOf(operation, id).map((query) => askOnce(`${url}?${query}`)))).flat(),
      ];
    });
    replies.push(...(await Promise.all(calls)).flat());
  }
  return replies;
}

export async function walk(client, operations, ids, photoIds) {
  return (
    await Promise.all(operations.map((operation) => walkOperation(client, operation, ids, photoIds)))
  ).flat();
}
