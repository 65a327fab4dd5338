export { listingsArea } from './index.ts';
export { listingsOfInterest } from './browse_repository.ts';
export { auctionWon, listingsWithdrawn } from './hooks.ts';
export {
  endListings,
  requireGoodStanding,
  requireOpenTo,
  setBeingPurchased,
  takeDownListing,
  takeDownListings,
} from './lifecycle.ts';
export {
  lockGoodStanding,
  lockVisibleListings,
  pieceFacts,
  updateListing,
  updateListings,
  visibleListings,
  type ListingRow,
  type LockedListing,
  type StoredListing,
} from './repository.ts';
export { getListing, searchListings } from './service.ts';
export { lacksToSell } from './selling.ts';
export { findShop } from './shop_repository.ts';
export { reopenListings, sellListings } from './succession.ts';
export { listingView } from './views.ts';
