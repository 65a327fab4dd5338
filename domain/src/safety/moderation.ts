import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, Timestamp } from '../core/common.ts';
import { Attachment } from '../core/media.ts';
import { defineRoutes } from '../core/route.ts';

export const TargetKind = z.enum([
  'user',
  'collection',
  'item',
  'listing',
  'post',
  'story',
  'live',
  'message',
]);
export type TargetKind = z.infer<typeof TargetKind>;

export function targetNoun(kind: TargetKind): string {
  return kind === 'user' ? 'profile' : kind;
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
  /** As the reporter saw it. A file drops out once it is deleted. */
  content: z.object({ title: z.string(), text: z.string(), media: z.array(Attachment) }),
});
export type QueuedReport = z.infer<typeof QueuedReport>;

export const Decision = z.object({
  action: z.enum(['dismiss', 'remove', 'suspend', 'remove_and_suspend']),
});
export type Decision = z.output<typeof Decision>;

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
    summary: 'Dismiss a report, remove its content, or suspend its author',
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
  record: {
    ...list,
    path: '/moderation/actions',
    summary: 'Who did what, newest first',
    response: pageOf(ModerationAction),
  },
});
