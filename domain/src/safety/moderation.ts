import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import { Attachment } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';

/** What can be reported: what people call it, and what a moderator is told that removing it does. */
export const TARGETS = {
  user: { noun: 'profile', removal: 'Their display name, bio and picture are cleared.' },
  collection: {
    noun: 'collection',
    removal: 'It is deleted with every item in it, and their listings are cancelled.',
  },
  item: { noun: 'item', removal: 'It is deleted, and its listing is cancelled.' },
  checklist: { noun: 'checklist', removal: 'It is withdrawn. Those who already track it keep it.' },
  listing: { noun: 'listing', removal: 'It is cancelled and hidden. A paid order carries on.' },
  review: { noun: 'review', removal: 'It is deleted with its reply, and leaves the rating.' },
  review_reply: { noun: 'reply', removal: 'It is deleted. The review stays.' },
  post: { noun: 'post', removal: 'It is deleted.' },
  comment: { noun: 'comment', removal: 'It is deleted, with its replies.' },
  story: { noun: 'story', removal: 'It is deleted.' },
  live: { noun: 'live', removal: 'It ends for everyone.' },
  message: { noun: 'message', removal: 'It is deleted.' },
} as const;

export type TargetKind = keyof typeof TARGETS;
export const TargetKind = z.enum(Object.keys(TARGETS) as [TargetKind, ...TargetKind[]]);

export function targetNoun(kind: TargetKind): string {
  return TARGETS[kind].noun;
}

export const NewReport = z.object({
  targetKind: TargetKind,
  targetId: Id,
  reason: requiredText(1000, 'Say what is wrong.'),
  /** The key of a link-only collection, for it or one of its items. */
  key: z.string().max(100).optional(),
});
export type NewReport = z.output<typeof NewReport>;

export const Report = z.object({
  id: Id,
  reporterId: Id,
  targetKind: TargetKind,
  targetId: Id,
  reason: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: Timestamp,
});
export type Report = z.infer<typeof Report>;

export const QueuedReport = Report.extend({
  reporter: UserSummary,
  author: UserSummary,
  authorSuspended: z.boolean(),
  /** As the reporter saw it, whatever has become of it since. */
  content: z.object({ title: z.string(), text: z.string(), media: z.array(Attachment) }),
});
export type QueuedReport = z.infer<typeof QueuedReport>;

export const MAX_STATED_REASON = 300;

export const Decision = z.object({
  action: z.enum(['dismiss', 'remove', 'suspend', 'remove_and_suspend']),
  /** What the author is told. The reporter's own words could give them away, and are never passed on. */
  reason: text(MAX_STATED_REASON).optional(),
});
export type Decision = z.output<typeof Decision>;

/** Reasons that a moderator can give with one tap. */
export const COMMON_REASONS = {
  Fake: 'Fakes and copies may not be shown or sold as genuine.',
  Scam: 'It misleads other collectors, or tries to cheat them.',
  Spam: 'It is spam.',
  Harassment: 'It harasses or threatens someone.',
  'Stolen photo': "It uses someone else's photo.",
  Offensive: 'It is hateful, violent or sexual.',
} as const;

export const SuspensionNotice = z.object({
  /** The thing that was reported, such as: post “Mail day”. */
  about: z.string(),
  reason: z.string(),
  createdAt: Timestamp,
});
export type SuspensionNotice = z.infer<typeof SuspensionNotice>;

export const ModerationAction = z.object({
  id: Id,
  action: z.enum(['dismiss', 'remove', 'suspend', 'lift', 'refund', 'release']),
  /** Null once that account is deleted, as for `subject`. */
  moderator: UserSummary.nullable(),
  /** Whose content or account it was. For an order, the seller. */
  subject: UserSummary.nullable(),
  targetKind: z.enum([...TargetKind.options, 'order']),
  /** The reason of the report or the dispute that led to it. */
  reason: z.string().nullable(),
  reportId: Id.nullable(),
  /** A removal whose report can still be decided with `suspend`. */
  canSuspend: z.boolean(),
  createdAt: Timestamp,
});
export type ModerationAction = z.infer<typeof ModerationAction>;

const list = { method: 'GET', access: 'moderator', query: PageQuery } as const;

export const moderationRoutes = defineRoutes('moderation', {
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report something that the caller can see',
    access: 'member',
    body: NewReport,
    response: Report,
    status: 201,
  },
  queue: {
    ...list,
    path: '/moderation/reports',
    summary: 'Open reports with their content, oldest first, except those about the caller',
    response: pageOf(QueuedReport),
  },
  decide: {
    method: 'POST',
    path: '/moderation/reports/:id/decision',
    summary: 'Dismiss a report, remove its content, or suspend its author, which can also follow a removal',
    access: 'moderator',
    params: IdParams,
    body: Decision,
    response: Report,
  },
  suspended: {
    ...list,
    path: '/moderation/suspensions',
    summary: 'Suspended accounts',
    response: pageOf(UserSummary),
  },
  lift: {
    method: 'DELETE',
    path: '/moderation/suspensions/:id',
    summary: "Lift a user's suspension",
    access: 'moderator',
    params: IdParams,
  },
  notice: {
    method: 'GET',
    path: '/me/suspension',
    summary: 'Why the caller is suspended',
    access: 'account',
    response: SuspensionNotice,
  },
  record: {
    ...list,
    path: '/moderation/actions',
    summary: 'Who did what, newest first',
    response: pageOf(ModerationAction),
  },
});
