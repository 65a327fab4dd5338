import {
  bidPlaced,
  followListings,
  listingChanged,
  MAX_FOLLOWED_LISTINGS,
  type BidNews,
  type Listing,
} from '@vitrine/domain/market/listings';
import { useEffect, useState } from 'react';
import { useServerEvent } from '@/hooks/use_server_event';
import { send, whenConnected } from '@/services/api/socket';

/** One entry for each tile or screen that shows a listing. */
const shown: string[] = [];
let pending: ReturnType<typeof setTimeout> | undefined;

/** Tells the server which listings are on screen, once a burst of changes has passed. */
export function followShownListings(): void {
  pending ??= setTimeout(() => {
    pending = undefined;
    // With no connection, this is sent again when there is one.
    send(followListings, { ids: [...new Set(shown)].slice(-MAX_FOLLOWED_LISTINGS) }).catch(() => undefined);
  }, 50);
}

/** The listing as it was loaded, with the bids that have come in since. */
export function useLiveListing(listing: Listing): Listing {
  const { id, status } = listing;
  const [heard, setHeard] = useState<BidNews>();
  useEffect(() => {
    if (status !== 'active' && status !== 'ended_sold') return;
    shown.push(id);
    followShownListings();
    return () => {
      shown.splice(shown.indexOf(id), 1);
      followShownListings();
    };
  }, [id, status]);
  useServerEvent(bidPlaced, (news) => {
    if (news.listingId === id) setHeard(news);
  });
  // Voiding a bid is the one change that lowers the count.
  useServerEvent(listingChanged, ({ listingId }) => {
    if (listingId === id) setHeard(undefined);
  });
  useEffect(() => whenConnected(() => setHeard(undefined)), []);
  // By count, not by arrival: a slow reply can be older than a bid that overtook it.
  return heard?.listingId === id && heard.bidCount > listing.bidCount ? { ...listing, ...heard } : listing;
}
