import { conflict, invalidField, unavailable } from '#platform/errors.ts';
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
  connections(): Promise<(Peer & { id: string })[]>;
  disconnect(id: string): Promise<unknown>;
  stop(): Promise<unknown>;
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

    return {
      available: isOnPath('mediamtx'),
      async connect(role, { liveId, userId }, offer) {
        const path = `/${liveId}/${role === 'publish' ? 'whip' : 'whep'}?${userId}`;
        const init = { method: 'POST', headers: { 'content-type': 'application/sdp' }, body: offer };
        const response = await started()
          .then((relay) => relay.request('webrtc', path, init))
          .catch(() =>
            Promise.reject(unavailable('relay_down', 'The live relay is not answering. Try again.')),
          );
        const answer = await response.text();
        if (response.status === 404)
          throw conflict('not_streaming', "The host's camera is not connected yet.");
        if (!response.ok) throw invalidField('sdp', 'This is not a WebRTC offer that the relay can use.');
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
