import swagger from '@fastify/swagger';
import { ErrorBody } from '@vitrine/domain/core/common';
import type { Route } from '@vitrine/domain/core/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD_FORM = { type: 'object', required: ['file'], properties: { file: BINARY } };

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function describeReply(route: Route): object {
  if (route.produces)
    return { 200: { description: route.summary, content: { [route.produces]: { schema: BINARY } } } };
  if (!route.response) return { 204: { description: 'Done', type: 'null' } };
  return { [route.status ?? 200]: { description: route.summary, ...jsonSchema(route.response, 'output') } };
}

function describeFully(route: Route): FastifySchema {
  const content = {
    ...(route.body && { 'application/json': { schema: jsonSchema(route.body, 'input') } }),
    ...(route.upload && { 'multipart/form-data': { schema: UPLOAD_FORM } }),
  };
  const described = {
    summary: route.summary,
    tags: [route.area],
    security: route.access === 'anyone' ? [{}, { session: [] }] : [{ session: [] }],
    'x-access': route.access,
    ...(route.params && { params: jsonSchema(route.params, 'input') }),
    ...(route.query && { querystring: jsonSchema(route.query, 'input') }),
    ...((route.body ?? route.upload) && { body: { content } }),
    response: {
      ...describeReply(route),
      default: { description: 'A refusal', ...jsonSchema(ErrorBody, 'output') },
    },
  };
  return described as FastifySchema;
}

/** Only a reference: the JSON Schema is worked out when the document is first asked for. */
export function describeRoute(route: Route): FastifySchema {
  return { definition: route } as FastifySchema;
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vitrine', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url }) => {
      const route = (schema as { definition?: Route } | undefined)?.definition;
      return { url, schema: route ? describeFully(route) : schema };
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
