import { conflict } from '#platform/http/errors.ts';

const MAX_NAMED = 100;

/** Refuses a change to items that listings hold, and names the listings in the way. */
export function refuseIfHeld(
  items: readonly { title: string; listingId: string | null }[],
  change: string,
): void {
  const listings = items.flatMap(({ title, listingId }) => (listingId ? [{ id: listingId, title }] : []));
  if (listings.length === 0) return;
  const named = listings
    .slice(0, 3)
    .map(({ title }) => `“${title}”`)
    .join(', ');
  const others = listings.length > 3 ? ` and ${listings.length - 3} more` : '';
  const subject = listings.length === 1 ? `${named} is listed` : `${named}${others} are listed`;
  throw conflict('held_by_listing', `You cannot ${change} while ${subject} in the marketplace.`, {
    listings: listings.slice(0, MAX_NAMED),
  });
}
