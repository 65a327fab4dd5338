import { defineHook } from '#platform/hooks.ts';
import type { StoredListing } from './repository.ts';

/** An auction closed with a winner. Its row is locked. */
export const auctionWon = defineHook<{ listing: StoredListing; winnerId: string }>('auctionWon');

/** Listings are about to be cancelled whatever their state, so the unpaid orders for them must go. */
export const listingsWithdrawn = defineHook<{ listingIds: string[] }>('listingsWithdrawn');
