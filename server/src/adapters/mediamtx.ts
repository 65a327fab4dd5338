import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { freePort } from '#platform/startup/free_port.ts';
import { scratchPath } from '#platform/http/upload.ts';
import { randomToken } from '#platform/ids.ts';

export interface MediaMtx {
  request(listener: 'api' | 'webrtc', path: string, init?: RequestInit): Promise<Response>;
  exited: Promise<unknown>;
  stop(): Promise<unknown>;
}

const USER = 'vitrine';
const START_ATTEMPTS = 300;

/** The system closes our end of the pipe however this process ends, and the watcher then kills the group. */
const UNTIL_STDIN_CLOSES = 'exec 3<&0; (read _ <&3; kill -KILL 0) >/dev/null & exec mediamtx "$0"';

/** Its defaults open RTSP, RTMP, SRT and HLS to anyone. Here only WebRTC's UDP port can face the network. */
function settings(ctx: Context, pass: string, ports: Record<'api' | 'webrtc' | 'udp', number>): object {
  const isLocal = ctx.config.mode === 'local';
  return {
    logLevel: 'warn',
    rtsp: false,
    rtmp: false,
    srt: false,
    hls: false,
    authMethod: 'internal',
    authInternalUsers: [
      { user: USER, pass, permissions: ['publish', 'read', 'api'].map((action) => ({ action })) },
    ],
    api: true,
    apiAddress: `127.0.0.1:${ports.api}`,
    webrtcAddress: `127.0.0.1:${ports.webrtc}`,
    webrtcLocalUDPAddress: `${isLocal ? '127.0.0.1' : ''}:${ports.udp}`,
    webrtcIPsFromInterfaces: false,
    webrtcAdditionalHosts: [
      isLocal ? '127.0.0.1' : (ctx.config.LIVE_PUBLIC_HOST ?? new URL(ctx.origin()).hostname),
    ],
    webrtcICEServers2: [],
    webrtcTrackGatherTimeout: '10s',
    paths: { all_others: {} },
  };
}

export async function startMediaMtx(ctx: Context): Promise<MediaMtx> {
  const ports = {
    api: await freePort(),
    webrtc: await freePort(),
    udp: ctx.config.LIVE_UDP_PORT || (await freePort()),
  };
  const pass = randomToken(24);
  // JSON is YAML.
  const file = `${scratchPath(ctx)}.yml`;
  await writeFile(file, JSON.stringify(settings(ctx, pass, ports)), { mode: 0o600 });

  const child = spawn('/bin/sh', ['-c', UNTIL_STDIN_CLOSES, file], {
    detached: true,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  child.stdout.on('data', (line: Buffer) => ctx.log.warn({ relay: String(line).trim() }, 'live relay'));
  const exited = once(child, 'exit').finally(() => rm(file, { force: true }));
  const relay: MediaMtx = {
    exited,
    request: (listener, path, init) =>
      fetch(`http://127.0.0.1:${ports[listener]}${path}`, {
        ...init,
        headers: { authorization: `Basic ${btoa(`${USER}:${pass}`)}`, ...init?.headers },
        signal: AbortSignal.timeout(10 * SECOND),
      }),
    stop() {
      child.stdin.destroy();
      return exited;
    },
  };

  for (let attempt = 0; attempt < START_ATTEMPTS && child.exitCode === null; attempt++) {
    if ((await relay.request('api', '/v3/paths/list').catch(() => undefined))?.ok) return relay;
    await sleep(50);
  }
  await relay.stop();
  throw new Error('MediaMTX did not start.');
}
