import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Acknowledgement, ClientEvent, ServerEvent } from '@vitrine/domain/core/event';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { afterCommit } from '../database/transaction.ts';
import { invalidInput, unauthenticated } from '../http/errors.ts';
import type { EventBus } from './event_bus.ts';
import { toApiError } from '../http/error_reply.ts';
import { rejectUnstorableText } from '../http/storable_text.ts';
import { checkAccess, type Authenticate, type Session, type Viewer } from '../http/viewer.ts';
import { withinFairShare } from '../work/fair_share.ts';

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

interface EventCall<Payload> {
  ctx: Context;
  viewer: Viewer;
  socket: Socket;
  payload: Payload;
}

export interface EventHandler {
  event: ClientEvent;
  run(call: EventCall<unknown>): Promise<unknown>;
}

/** The sender is checked as a `member` on every event, so a suspension reaches open sockets. */
export function onEvent<Event extends ClientEvent>(
  event: Event,
  run: (call: EventCall<z.output<Event['payload']>>) => Promise<z.input<Event['reply']>>,
): EventHandler {
  return { event, run };
}

/** Sent after the commit, and through the event's schema, so that an undeclared field cannot leave. */
export function emit<Event extends ServerEvent>(
  ctx: Context,
  rooms: string | string[],
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<void> {
  // To Socket.IO, no room means everybody.
  if (rooms.length === 0) return Promise.resolve();
  return afterCommit(ctx, () => ctx.io.to(rooms).emit(event.name, event.payload.parse(payload)));
}

export function disconnect(ctx: Context, room: string): Promise<void> {
  return afterCommit(ctx, () => ctx.io.in(room).disconnectSockets(true));
}

export function createRealtime(http: HttpServer, bus: EventBus, onError: (error: Error) => void): Server {
  // A socket is authenticated by a token, never a cookie, so other origins gain nothing.
  const io = new Server(http, { serveClient: false, cors: { origin: true }, maxHttpBufferSize: 64 * 1024 });
  io.adapter(createAdapter(bus.asPool(), { errorHandler: onError }));
  // Other servers' events were missed, perhaps a sign-out. Clients reconnect, are checked again, and catch up.
  bus.onResumed = () => io.sockets.sockets.forEach((socket) => socket.conn.close());
  return io;
}

export function serveEvents(ctx: Context, handlers: EventHandler[], authenticate: Authenticate): void {
  async function identify(socket: Socket): Promise<{ session: Session; viewer: Viewer }> {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === 'string' ? await authenticate(ctx, token) : undefined;
    if (!session?.user) throw unauthenticated();
    return { session, viewer: session.user };
  }

  async function answer(
    socket: Socket,
    handler: EventHandler,
    sent: unknown,
  ): Promise<Acknowledgement<unknown>> {
    try {
      const { session, viewer } = await identify(socket);
      checkAccess('member', session);
      rejectUnstorableText(sent);
      const parsed = handler.event.payload.safeParse(sent);
      if (!parsed.success) throw invalidInput(parsed.error);
      const reply = await withinFairShare(ctx, session.authId, { area: 'sockets' }, () =>
        handler.run({ ctx, viewer, socket, payload: parsed.data }),
      );
      return { ok: true, data: handler.event.reply.parse(reply) };
    } catch (error) {
      const { status, body } = toApiError(error, ctx.log);
      return { ok: false, status, ...body };
    }
  }

  ctx.io.use((socket, next) => {
    identify(socket).then(
      ({ session, viewer }) => {
        socket.data = { userId: viewer.id };
        void socket.join([userRoom(viewer.id), sessionRoom(session.id)]);
        next();
      },
      (error: unknown) => next(new Error(toApiError(error, ctx.log).body.code)),
    );
  });

  ctx.io.on('connection', (socket) => {
    // One socket's events are handled in the order sent.
    let previous = Promise.resolve();
    for (const handler of handlers) {
      socket.on(handler.event.name, (sent: unknown, acknowledge: unknown) => {
        previous = previous.then(async () => {
          const reply = await answer(socket, handler, sent);
          if (typeof acknowledge === 'function') acknowledge(reply);
        });
      });
    }
  });
}
