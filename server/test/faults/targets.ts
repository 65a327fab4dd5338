import { z } from 'zod';
import { ok } from '#test/server.ts';
import { productAreas } from '../../src/areas.ts';
import { alternativesOf, validValue } from './values.ts';

/** Long enough for the busiest machine, so that only a request that never ends reaches it. */
const HANG_MS = 60_000;
const MAX_TRIES = 24;

/** A media URL's signature is optional only in name. */
const objectOf = (parameters) => ({
  type: 'object',
  properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  required: parameters.filter(({ name, required }) => required || name === 's').map(({ name }) => name),
});

const asText = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));
/** Half a surrogate pair goes as the bytes that a careless client would send. */
const inUrl = (value) =>
  asText(value).isWellFormed() ? encodeURIComponent(asText(value).slice(0, 20_000)) : '%ED%A0%80';

export function urlOf(pattern, { path = {}, query = {} }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${inUrl(value)}`),
  );
  return `${pattern.replace(/\{(\w+)\}/g, (_, name) => inUrl(path[name]))}?${pairs.slice(0, 500).join('&')}`;
}

export async function request(client, method, url, body, headers = {}) {
  try {
    const response = await fetch(client.origin + url, {
      method,
      body,
      headers: { authorization: `Bearer ${client.token}`, ...headers },
      redirect: 'manual',
      signal: AbortSignal.timeout(HANG_MS),
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    // The server may refuse an oversized request and close before it is all sent.
    const isOversized = url.length > 8000 || body?.length > 1e6;
    return { status: isOversized && error.name !== 'TimeoutError' ? 413 : 599, text: String(error) };
  }
}

function routeTargets(pattern, method, { parameters = [], requestBody }) {
  const json = requestBody?.content['application/json']?.schema;
  const [path, query] = ['path', 'query'].map((part) =>
    objectOf(parameters.filter((each) => each.in === part)),
  );
  return (json ? alternativesOf(json) : [undefined]).map((body) => ({
    name: `${method} ${pattern}`,
    method,
    pattern,
    takesFile: Boolean(requestBody?.content['multipart/form-data']),
    schemas: { path, query, ...(body && { body }) },
    send: (client, call) =>
      request(client, method, urlOf(pattern, call), JSON.stringify(call.body), {
        ...(body && { 'content-type': 'application/json' }),
      }),
  }));
}

function eventTarget(server, { name, payload }) {
  const sockets = new Map();
  return {
    name,
    pattern: '',
    schemas: { body: z.toJSONSchema(payload, { io: 'input', unrepresentable: 'any' }) },
    async send(client, { body }) {
      if (!sockets.get(client)?.connected) sockets.set(client, await server.connect(client));
      return sockets
        .get(client)
        .timeout(HANG_MS)
        .emitWithAck(name, body)
        .then(
          (reply) => ({ status: reply.ok ? 200 : reply.status, text: JSON.stringify(reply) }),
          // Socket.IO closes the connection of an oversized packet.
          (error) => ({ status: JSON.stringify(body).length > 20_000 ? 413 : 599, text: String(error) }),
        );
    },
  };
}

/** Every route that the server describes and every event that it takes, so a new one needs no entry here. */
export async function listTargets(server) {
  const { paths } = await ok(server.nobody.get('/openapi.json'));
  return [
    ...Object.entries(paths).flatMap(([pattern, methods]) =>
      Object.entries(methods).flatMap(([method, route]) =>
        routeTargets(pattern, method.toUpperCase(), route),
      ),
    ),
    ...productAreas.flatMap(({ events = [] }) => events.map(({ event }) => eventTarget(server, event))),
  ];
}

/** The bare call, and then the same with each optional field, for rules such as "a caption or a photo". */
function* callsFor({ schemas }, known) {
  const bare = Object.fromEntries(
    Object.entries(schemas).map(([part, schema]) => [part, validValue(schema, part, known)]),
  );
  yield bare;
  // Photos last, since they make every call slow.
  const fields = Object.entries(schemas.body?.properties ?? {}).sort(
    ([a], [b]) => /url/i.test(a) - /url/i.test(b),
  );
  for (const [name, schema] of fields)
    if (!(name in bare.body))
      yield { ...bare, body: { ...bare.body, [name]: validValue(schema, name, known) } };
}

/** Tries people and real ids until the target accepts a call. Failing that, it gives the first one tried. */
export async function findValidCall(target, world) {
  const pathKind = /([\w-]+)\/\{id\}/.exec(target.pattern)?.[1];
  let first;
  for (let index = 0, choices = 1; index < Math.min(choices, MAX_TRIES); index++) {
    // The index counts through every combination of the ids that the call names.
    const chosen = {};
    let combinations = 1;
    const id = (name) => {
      if (chosen[name]) return chosen[name];
      const ids = world.idsFor(name === 'id' && pathKind ? pathKind : name);
      chosen[name] = ids[Math.floor(index / combinations) % ids.length];
      combinations *= ids.length;
      choices = Math.max(choices, combinations);
      return chosen[name];
    };
    const known = { id, photoUrl: world.photoUrl, texts: world.texts };
    for (const client of world.people) {
      for (const call of callsFor(target, known)) {
        const { status } = await target.send(client, call);
        if (status < 400) return { client, call, known, isAccepted: true };
        first ??= { client, call, known, isAccepted: false };
        if (status !== 422) break;
      }
    }
  }
  return first;
}
