import type { Area } from '#platform/area.ts';
import { platformArea } from '#platform/platform_area.ts';
import { accountsArea } from '#features/accounts/index.ts';
import { mediaArea } from '#features/media/index.ts';
import { peopleArea } from '#features/people/index.ts';
import { notificationsArea } from '#features/notifications/index.ts';
import { collectionsArea } from '#features/collections/index.ts';
import { payoutsArea } from '#features/payouts/index.ts';
import { listingsArea } from '#features/listings/index.ts';
import { ordersArea } from '#features/orders/index.ts';
import { postsArea } from '#features/posts/index.ts';
import { storiesArea } from '#features/stories/index.ts';
import { liveArea } from '#features/live/index.ts';
import { chatArea } from '#features/chat/index.ts';
import { sharingArea } from '#features/sharing/index.ts';
import { importsArea } from '#features/imports/index.ts';
import { scansArea } from '#features/scans/index.ts';
import { discoverArea } from '#features/discover/index.ts';
import { activityArea } from '#features/activity/index.ts';
import { moderationArea } from '#features/moderation/index.ts';
import { deletionArea } from '#features/deletion/index.ts';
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
  payoutsArea,
  listingsArea,
  ordersArea,
  postsArea,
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
