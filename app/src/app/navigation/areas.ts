import { accountsArea } from '@/app/accounts/screens';
import { peopleArea } from '@/app/people/screens';
import { browsingArea } from '@/app/collections/browsing/screens';
import { arrangingArea } from '@/app/collections/arranging/screens';
import { addingArea } from '@/app/collections/adding/screens';
import { itemArea } from '@/app/collections/item/screens';
import { statsArea } from '@/app/collections/stats/screens';
import { checklistsArea } from '@/app/checklists/screens';
import { wantsArea } from '@/app/wants/screens';
import { payoutsArea } from '@/app/payouts/screens';
import { listingsArea } from '@/app/listings/screens';
import { ordersArea } from '@/app/orders/screens';
import { offersArea } from '@/app/offers/screens';
import { reviewsArea } from '@/app/reviews/screens';
import { postsArea } from '@/app/posts/screens';
import { commentsArea } from '@/app/comments/screens';
import { storiesArea } from '@/app/stories/screens';
import { liveArea } from '@/app/live/screens';
import { chatArea } from '@/app/chat/screens';
import { sharingArea } from '@/app/sharing/screens';
import { importsArea } from '@/app/imports/screens';
import { scansArea } from '@/app/scans/screens';
import { discoverArea } from '@/app/discover/screens';
import { activityArea } from '@/app/activity/screens';
import { moderationArea } from '@/app/moderation/screens';
import { deletionArea } from '@/app/deletion/screens';
import type { AppArea } from './screen_entry';
import { navigationArea } from './screens';

export const appAreas: AppArea[] = [
  accountsArea,
  peopleArea,
  browsingArea,
  arrangingArea,
  addingArea,
  itemArea,
  statsArea,
  checklistsArea,
  wantsArea,
  payoutsArea,
  listingsArea,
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
  navigationArea,
];
