import { z } from 'zod';
import { Timestamp } from './common.ts';
import { defineRoutes } from './route.ts';

export const ServerInfo = z.object({
  mode: z.enum(['local', 'lan', 'deployment']),
  sampleData: z.boolean(),
  currency: z.string(),
  codeChannels: z.array(z.enum(['email', 'phone'])),
  now: Timestamp,
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const serverRoutes = defineRoutes('server', {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is ready',
    access: 'anyone',
    response: z.object({ status: z.literal('ok') }),
  },
  info: {
    method: 'GET',
    path: '/server',
    summary: "The server's mode, currency and clock",
    access: 'anyone',
    response: ServerInfo,
  },
});
