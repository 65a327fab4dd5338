import type { Area } from '#platform/area.ts';
import { platformArea } from '#platform/platform_area.ts';
import { accountsArea } from '#features/accounts/public.ts';
import { mediaArea } from '#features/media/public.ts';
import { peopleArea } from '#features/people/public.ts';
import { notificationsArea } from '#features/notifications/public.ts';
import { collectionsArea } from '#features/collections/public.ts';
import { checklistsArea } from '#features/checklists/public.ts';
import { payoutsArea } from '#features/payouts/public.ts';
import { listingsArea } from '#features/listings/public.ts';
import { wantsArea } from '#features/wants/public.ts';
import { ordersArea } from '#features/orders/public.ts';
import { offersArea } from '#features/offers/public.ts';
import { reviewsArea } from '#features/reviews/public.ts';
import { postsArea } from '#features/posts/public.ts';
import { commentsArea } from '#features/comments/public.ts';
import { storiesArea } from '#features/stories/public.ts';
import { liveArea } from '#features/live/public.ts';
import { chatArea } from '#features/chat/public.ts';
import { sharingArea } from '#features/sharing/public.ts';
import { importsArea } from '#features/imports/public.ts';
import { scansArea } from '#features/scans/public.ts';
import { discoverArea } from '#features/discover/public.ts';
import { activityArea } from '#features/activity/public.ts';
import { moderationArea } from '#features/moderation/public.ts';
import { deletionArea } from '#features/deletion/public.ts';
import { operatingArea } from './operating/index.ts';

/** Lowest first. */
export const productAreas: readonly Area[] = [
  platformArea,
  operatingArea,
  accountsArea,
  mediaArea,
  peopleArea,
  notificationsArea,
  collectionsArea,
  checklistsArea,
  payoutsArea,
  listingsArea,
  wantsArea,
  ordersArea,
  offersArea,
  reviewsArea,
  postsArea,
  commentsArea,
  storiesArea,
  liveArea,
  chatArea,
  sharingArea,
  importsArea,
  scansArea,
  discoverArea,
  activityArea,
  moderationArea,
  deletionArea,
];
