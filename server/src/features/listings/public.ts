export { listingsArea } from './index.ts';
export { listingsOfInterest } from './browse_repository.ts';
export { auctionWon, listingWithdrawn } from './hooks.ts';
export {
  endListing,
  requireGoodStanding,
  requireOpenTo,
  setBeingPurchased,
  takeDownListing,
} from './lifecycle.ts';
export {
  lockListing,
  lockVisibleListing,
  readPiece,
  updateListing,
  visibleListings,
  type ListingRow,
  type StoredListing,
} from './repository.ts';
export { getListing, searchListings } from './service.ts';
export { listingView } from './views.ts';
