import type { z } from 'zod';

/** A Socket.IO event that the server sends. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

/** A Socket.IO event that the app sends, and the server acknowledges. */
export interface ClientEvent<Payload extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
  reply: Reply;
}

export type Acknowledgement<Reply> =
  { ok: true; data: Reply } | { ok: false; status: number; code: string; message: string };
