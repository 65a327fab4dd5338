import { defineHook } from '#platform/hooks.ts';
import type { StoredListing } from './repository.ts';

/** An auction closed with a winner. Its row is locked. */
export const auctionWon = defineHook<{ listing: StoredListing; winnerId: string }>('auctionWon');

/** A listing is about to be cancelled whatever its state, so an unpaid order for it must go. */
export const listingWithdrawn = defineHook<{ listingId: string }>('listingWithdrawn');
