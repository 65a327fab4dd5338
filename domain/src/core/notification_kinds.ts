import { keysOf } from './records.ts';
import { formatCount } from './wording.ts';

/** How an alert that was not seen in the app is mailed: at once, with others after a wait, or in the weekly digest. */
export type MailRule = 'at_once' | 'gathered' | 'digest';

interface KindRules {
  /** The app's path that it opens. `:id` is its `refId`, and `:subject` the item, collection or post of a reaction. */
  link: string;
  mail: MailRule;
  icon: string;
  /** For a reaction, whose alerts are grouped: what the people did. */
  did?: string;
  /** Without one, it cannot be turned off. */
  switch?: readonly [label: string, hint: string];
}

// prettier-ignore
export const NOTIFICATION_KINDS = {
  outbid: { link: '/listings/:id', mail: 'at_once', icon: 'gavel', switch: ['Outbid', 'Someone beats your bid'] },
  ending_soon: { link: '/listings/:id', mail: 'at_once', icon: 'timer-sand', switch: ['Ending soon', 'An auction that you watch or bid on has 15 minutes left'] },
  won: { link: '/orders/:id', mail: 'gathered', icon: 'trophy-outline', switch: ['Auction won', 'You have 48 hours to pay'] },
  sold: { link: '/orders/:id', mail: 'gathered', icon: 'tag-outline', switch: ['Sold', 'A piece of yours is bought'] },
  order_update: { link: '/orders/:id', mail: 'gathered', icon: 'package-variant-closed', switch: ['Order updates', 'Shipping, problems, refunds and payouts'] },
  wanted: { link: '/wants', mail: 'gathered', icon: 'star-outline', switch: ['Wanted pieces', 'A piece that you want goes on sale'] },
  unsold: { link: '/listings/:id', mail: 'gathered', icon: 'timer-sand-complete', switch: ['Ended unsold', 'An auction that you ran or bid on ends without a sale'] },
  offer: { link: '/offers/:id', mail: 'gathered', icon: 'swap-horizontal', switch: ['Offers', 'One arrives, is answered or ends'] },
  order_note: { link: '/orders/:id', mail: 'gathered', icon: 'note-text-outline' },
  review: { link: '/users/:id/reviews', mail: 'digest', icon: 'star-outline', switch: ['Reviews', 'Someone reviews you, or replies to your review'] },
  message: { link: '/chats/:id', mail: 'gathered', icon: 'message-outline', switch: ['Messages', 'They still reach your Inbox when this is off'] },
  new_follower: { link: '/users/:id', mail: 'digest', icon: 'account-plus-outline', switch: ['New followers', 'Someone follows you'] },
  collection_follow: { link: '/collections/:id', mail: 'digest', icon: 'bookmark-plus-outline', did: 'followed', switch: ['Collection followers', 'Someone follows a collection of yours'] },
  like: { link: '/:subjects/:id', mail: 'digest', icon: 'heart-outline', did: 'liked', switch: ['Likes', 'On your pieces, posts and pickups'] },
  comment: { link: '/comments/:subject/:id', mail: 'digest', icon: 'comment-outline', did: 'commented on', switch: ['Comments', 'On anything of yours'] },
  reply: { link: '/comments/:subject/:id', mail: 'digest', icon: 'reply-outline', did: 'replied to you on', switch: ['Replies', 'Someone answers your comment'] },
  mention: { link: '/comments/:subject/:id', mail: 'digest', icon: 'at', did: 'mentioned you on', switch: ['Mentions', 'Someone writes your @handle in a comment'] },
  payout_failed: { link: '/payouts', mail: 'gathered', icon: 'bank-remove' },
  removed: { link: '/activity', mail: 'gathered', icon: 'shield-alert-outline' },
  standing: { link: '/activity', mail: 'gathered', icon: 'shield-account-outline' },
} as const satisfies Record<string, KindRules>;

type Kinds = typeof NOTIFICATION_KINDS;
export type NotificationKind = keyof Kinds;
type KindsWith<Rules> = {
  [Kind in NotificationKind]: Kinds[Kind] extends Rules ? Kind : never;
}[NotificationKind];
export type OptionalKind = KindsWith<{ switch: unknown }>;
export type ReactionKind = KindsWith<{ did: string }>;

/** What people react to. A pickups card is a post. */
export const SUBJECT_KINDS = ['item', 'collection', 'post'] as const;
export type SubjectKind = (typeof SUBJECT_KINDS)[number];

export const OPTIONAL_KINDS = keysOf(NOTIFICATION_KINDS).filter(
  (kind): kind is OptionalKind => 'switch' in NOTIFICATION_KINDS[kind],
);

export function kindsMailed(rule: MailRule): NotificationKind[] {
  return keysOf(NOTIFICATION_KINDS).filter((kind) => NOTIFICATION_KINDS[kind].mail === rule);
}

export function linkOf(alert: {
  kind: NotificationKind;
  refId: string;
  subject?: SubjectKind | null;
  linkKey?: string | null;
}): string {
  const path = NOTIFICATION_KINDS[alert.kind].link
    .replace(':id', alert.refId)
    .replace(':subject', alert.subject ?? '');
  return alert.linkKey ? `${path}?key=${alert.linkKey}` : path;
}

/** "ann liked Reef King", "3 people liked Reef King". */
export function reactionText(
  kind: ReactionKind,
  { people, handle, title }: { people: number; handle: string; title: string },
): string {
  return `${people > 1 ? `${formatCount(people)} people` : handle} ${NOTIFICATION_KINDS[kind].did} ${title}`;
}
