import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import type { ClientEvent, ServerEvent } from '../core/event.ts';
import { defineRoutes } from '../core/route.ts';

export const LIVE_LIMITS = { title: 80, chat: 200 } as const;

/** Hosts and viewers send `live:join` this often, and count as gone after `LIVE_ABSENCE_MS` without one. */
export const LIVE_HEARTBEAT_MS = 5000;
export const LIVE_ABSENCE_MS = 20_000;

export const LIVE_LINK = '/app/lives/:id';

export const LiveSession = z.object({
  id: Id,
  hostId: Id,
  host: UserSummary,
  title: z.string(),
  status: z.enum(['live', 'ended']),
  /** `test_clip` stands in, outside a deployment, when the camera cannot be relayed. */
  source: z.enum(['camera', 'test_clip']),
  viewerCount: z.int(),
  viewerPeak: z.int(),
  startedAt: Timestamp,
  /** Opens it in the app or a browser, after signing in. */
  shareUrl: z.string(),
});
export type LiveSession = z.infer<typeof LiveSession>;

export const NewLive = z.object({
  title: text(LIVE_LIMITS.title).default(''),
  /** False where the app has no WebRTC, as in Expo Go. */
  canStream: z.boolean().default(true),
});
export type NewLive = z.output<typeof NewLive>;

export const LiveComment = z.object({ id: Id, liveId: Id, author: UserSummary, text: z.string() });
export type LiveComment = z.infer<typeof LiveComment>;

const OneLive = z.object({ liveId: Id });

export const joinLive = { name: 'live:join', payload: OneLive, reply: LiveSession } satisfies ClientEvent;
export const leaveLive = { name: 'live:leave', payload: OneLive, reply: z.null() } satisfies ClientEvent;
export const sendLiveComment = {
  name: 'live:chat',
  payload: OneLive.extend({ text: requiredText(LIVE_LIMITS.chat, 'Write something first.') }),
  reply: LiveComment,
} satisfies ClientEvent;

export const liveCommented = { name: 'live:chat', payload: LiveComment } satisfies ServerEvent;
export const liveViewersChanged = {
  name: 'live:viewers',
  payload: OneLive.extend({ viewerCount: z.int(), viewerPeak: z.int() }),
} satisfies ServerEvent;
/** A live began or ended, or the recipient may no longer watch it. */
export const liveChanged = { name: 'live:changed', payload: OneLive } satisfies ServerEvent;

const Description = z.object({ sdp: z.string().min(1).max(60_000) });
const signalling = {
  method: 'POST',
  access: 'member',
  params: IdParams,
  body: Description,
  response: Description,
  slow: true,
} as const;

export const liveRoutes = defineRoutes('live', {
  relay: {
    method: 'GET',
    path: '/lives/relay',
    summary: 'Whether this server can relay a camera',
    access: 'member',
    response: z.object({ available: z.boolean() }),
  },
  start: {
    method: 'POST',
    path: '/lives',
    summary: "Go live, which ends the caller's earlier live",
    access: 'member',
    body: NewLive,
    response: LiveSession,
    status: 201,
  },
  followed: {
    method: 'GET',
    path: '/lives',
    summary: 'Who is live among the people whom the caller follows',
    access: 'member',
    query: PageQuery,
    response: pageOf(LiveSession),
  },
  get: {
    method: 'GET',
    path: '/lives/:id',
    summary: 'A live',
    access: 'member',
    params: IdParams,
    response: LiveSession,
  },
  end: {
    method: 'POST',
    path: '/lives/:id/end',
    summary: 'End a live',
    access: 'member',
    params: IdParams,
    response: LiveSession,
  },
  publish: {
    ...signalling,
    path: '/lives/:id/publish',
    summary: "Trade the host's WebRTC offer for an answer",
  },
  watch: { ...signalling, path: '/lives/:id/watch', summary: "Trade a viewer's WebRTC offer for an answer" },
});
