import type { Acknowledgement, ClientEvent, ServerEvent } from '@vitrine/domain/core/event';
import { io } from 'socket.io-client';
import type { z } from 'zod';
import { RequestError, unreachable } from '@/utils/request_error';
import { onForeground } from '@/services/device/foreground';
import { watchConnection } from '@/services/device/network';
import { serverAddress } from './server_address';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSED_RETRY_MS = 5000;

// Reconnects with backoff, and falls back to polling where WebSocket is blocked.
const socket = io(serverAddress, {
  autoConnect: false,
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  reconnectionDelayMax: 10_000,
});

let backingOff = false;
socket.on('connect', () => (backingOff = false));
for (const lost of ['disconnect', 'connect_error']) socket.on(lost, () => (backingOff = socket.active));

/** Stays connected until the returned function is called. */
export function connectSocket(token: string): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO does not try again by itself after the server turns it away.
  const retryIfGivenUp = (reason: Error | string): void => {
    const signedOut = typeof reason !== 'string' && reason.message === 'unauthenticated';
    if (!socket.active && !signedOut) retry = setTimeout(() => socket.connect(), REFUSED_RETRY_MS);
  };
  // Back in front or back online, nobody should wait out the backoff. Disconnecting ends it.
  const retryNow = (): void => {
    if (backingOff) socket.disconnect().connect();
    backingOff = false;
  };
  const stops = [onForeground(retryNow), watchConnection((online) => online && retryNow())];
  socket.auth = { token };
  socket.on('connect_error', retryIfGivenUp).on('disconnect', retryIfGivenUp).connect();
  return () => {
    clearTimeout(retry);
    stops.forEach((stop) => stop());
    backingOff = false;
    socket.off('connect_error', retryIfGivenUp).off('disconnect', retryIfGivenUp).disconnect();
  };
}

export function listen<Event extends ServerEvent>(
  event: Event,
  hear: (payload: z.output<Event['payload']>) => void,
): () => void {
  const name: string = event.name;
  socket.on(name, hear);
  return () => void socket.off(name, hear);
}

/** Runs now if connected, and after every reconnection: the time to rejoin rooms and catch up. */
export function whenConnected(run: () => void): () => void {
  if (socket.connected) run();
  socket.on('connect', run);
  return () => void socket.off('connect', run);
}

/** Runs when the server itself closes or refuses the connection, as it does once the session has ended. */
export function whenSentAway(run: () => void): () => void {
  const closed = (reason: string): unknown => reason === 'io server disconnect' && run();
  const refused = ({ message }: Error): unknown => message === 'unauthenticated' && run();
  socket.on('disconnect', closed).on('connect_error', refused);
  return () => void socket.off('disconnect', closed).off('connect_error', refused);
}

/** Never buffered: it fails when there is no connection. */
export async function send<Event extends ClientEvent>(
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<z.output<Event['reply']>> {
  if (!socket.connected) throw unreachable();
  const name: string = event.name;
  const reply: Acknowledgement<z.output<Event['reply']>> = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => Promise.reject(unreachable()));
  if (!reply.ok) throw new RequestError(reply.status, reply);
  return reply.data;
}
