import type { Context } from '#platform/context.ts';
import { conflict, invalidField, unavailable } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import { startMediaMtx, type MediaMtx } from './mediamtx.ts';
import { isOnPath } from './programs.ts';

export interface Peer {
  liveId: string;
  userId: string;
}

export interface LiveRelay {
  available: boolean;
  /** Answers a WebRTC offer. It checks no access. The first call starts the relay. */
  connect(role: 'publish' | 'watch', peer: Peer, offer: string): Promise<string>;
  /** Undefined unless the host streams to this server. */
  watchHere(peer: Peer, offer: string): Promise<string | undefined>;
  connections(): Promise<(Peer & { id: string })[]>;
  disconnect(id: string): Promise<unknown>;
  stop(): Promise<unknown>;
}

const WATCH = 'relay:watch';
const HOST_MOVED = 'relay:host-moved';

/** A stream stays on the server that its host reached. That server's answer sends the viewer's video there. */
function watchElsewhere(ctx: Context, peer: Peer, offer: string): Promise<string | undefined> {
  return new Promise((resolve) => {
    // The error only says that some server was silent, and another may still have answered.
    ctx.io.serverSideEmit(WATCH, peer, offer, (_error: unknown, answers: (string | null)[]) =>
      resolve(answers.find(Boolean) ?? undefined),
    );
  });
}

export const liveRelay = defineResource(
  (ctx): LiveRelay => {
    let running: Promise<MediaMtx> | undefined;
    const current = async (): Promise<MediaMtx | undefined> => running?.catch(() => undefined);

    function started(): Promise<MediaMtx> {
      if (running) return running;
      running = startMediaMtx(ctx);
      // After a crash, the next caller starts another.
      void running
        .then((relay) => relay.exited)
        .catch((err: unknown) => ctx.log.error({ err }, 'live relay failed'))
        .finally(() => (running = undefined));
      return running;
    }

    async function negotiate(
      protocol: 'whip' | 'whep',
      peer: Peer,
      offer: string,
    ): Promise<string | undefined> {
      const init = { method: 'POST', headers: { 'content-type': 'application/sdp' }, body: offer };
      const response = await started()
        .then((relay) => relay.request('webrtc', `/${peer.liveId}/${protocol}?${peer.userId}`, init))
        .catch(() =>
          Promise.reject(unavailable('relay_down', 'The live relay is not answering. Try again.')),
        );
      const answer = await response.text();
      if (response.status === 404) return undefined;
      if (!response.ok) throw invalidField('sdp', 'This is not a WebRTC offer that the relay can use.');
      return answer;
    }

    const watchHere: LiveRelay['watchHere'] = async (peer, offer) =>
      running && negotiate('whep', peer, offer);

    return {
      available: isOnPath('mediamtx'),
      watchHere,
      async connect(role, peer, offer) {
        const answer =
          role === 'publish'
            ? await negotiate('whip', peer, offer)
            : ((await watchHere(peer, offer)) ?? (await watchElsewhere(ctx, peer, offer)));
        if (!answer) throw conflict('not_streaming', "The host's camera is not connected yet.");
        if (role === 'publish') ctx.io.serverSideEmit(HOST_MOVED, peer.liveId);
        return answer;
      },
      async connections() {
        const response = await (
          await current()
        )?.request('api', '/v3/webrtcsessions/list?itemsPerPage=100000');
        if (!response) return [];
        const { items } = (await response.json()) as { items: { id: string; path: string; query: string }[] };
        return items.map(({ id, path, query }) => ({ id, liveId: path, userId: query }));
      },
      disconnect: async (id) =>
        (await current())?.request('api', `/v3/webrtcsessions/kick/${id}`, { method: 'POST' }),
      stop: async () => (await current())?.stop(),
    };
  },
  (relay) => relay.stop(),
);

async function dropStream(relay: LiveRelay, liveId: string): Promise<void> {
  for (const connection of await relay.connections())
    if (connection.liveId === liveId) await relay.disconnect(connection.id);
}

export function shareRelayWithOtherServers(ctx: Context): void {
  const failed = (err: unknown): void => ctx.log.warn({ err }, 'live relay failed another server');
  ctx.io.on(WATCH, (peer: Peer, offer: string, reply: (answer: string | null) => void) => {
    void liveRelay(ctx)
      .watchHere(peer, offer)
      .catch(failed)
      .then((answer) => reply(answer ?? null));
  });
  ctx.io.on(HOST_MOVED, (liveId: string) => void dropStream(liveRelay(ctx), liveId).catch(failed));
}
