import { formatMoney } from '../core/money.ts';
import { countOf } from '../core/wording.ts';
import { pieceCount } from './offer_rules.ts';
import type { Offer, OfferPiece, OfferStatus } from './offers.ts';

interface Terms<Line> {
  fromUserId: string;
  get: Line[];
  give: Line[];
  cashCents: number;
}

/** The terms as one of the two sides would write them. */
export function termsFor<Line>(userId: string, offer: Terms<Line>): Omit<Terms<Line>, 'fromUserId'> {
  const { get, give, cashCents } = offer;
  return userId === offer.fromUserId
    ? { get, give, cashCents }
    : { get: give, give: get, cashCents: 0 - cashCents };
}

type Named = { title: string; quantity: number };

/** "You get “Glass Owl” for 2 pieces and $5.00". */
export function offerSummary(userId: string, offer: Terms<Named> & { currency: string }): string {
  const { get, give, cashCents } = termsFor(userId, offer);
  function side(lines: Named[], cents: number): string {
    const count = pieceCount(lines);
    const pieces = count === 1 ? `“${lines[0]?.title}”` : countOf(count, 'piece');
    return [count > 0 && pieces, cents > 0 && formatMoney(cents, offer.currency)]
      .filter(Boolean)
      .join(' and ');
  }
  return `You get ${side(get, -cashCents)} for ${side(give, cashCents)}`;
}

const CLOSED_LABELS: Record<Exclude<OfferStatus, 'open'>, string> = {
  accepted: 'Accepted',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  countered: 'Countered',
  lapsed: 'Lapsed',
  ended: 'Ended',
};

export function offerStanding(
  userId: string,
  { status, toUserId, orders }: Pick<Offer, 'status' | 'toUserId' | 'orders'>,
): string {
  if (status === 'open') return userId === toUserId ? 'Your turn' : 'Waiting for an answer';
  const allAre = (...statuses: string[]): boolean =>
    orders.length > 0 && orders.every((order) => statuses.includes(order.status));
  if (allAre('cancelled', 'refunded')) return 'Called off';
  return allAre('delivered') ? 'Completed' : CLOSED_LABELS[status];
}

/** The piece whose picture stands for the offer. */
export function leadingPiece(userId: string, offer: Offer): Pick<OfferPiece, 'category' | 'photoUrls'> {
  const { get, give } = termsFor(userId, offer);
  const { category = 'other', photoUrls = [] } = get[0] ?? give[0] ?? {};
  return { category, photoUrls: photoUrls.slice(0, 1) };
}
