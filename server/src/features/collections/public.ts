export { collectionsArea } from './index.ts';
export { owned, requireOwnCollection, requireVisibleCollection } from './access.ts';
export { countInCollection, findInCollection } from './finding/service.ts';
export { allOf, exactThenTypos, textMatch } from './finding/text_search_sql.ts';
export { listNeedingPhoto, pairPhotos, unpairPhotos } from './importing/pairing_service.ts';
export {
  insertItems,
  listOwnCollections,
  listOwnFieldNames,
  listSalesIn,
  pagesOfItems,
  refreshItemStatistics,
  lockFacts,
  piecesSoldOf,
  updateFacts,
  type LockedFacts,
} from './importing/repository.ts';
export { createPrivateCollection, trashImported, type CollectionSeed } from './importing/service.ts';
export { findItem, itemRows, visibleItems, type ItemRow } from './items/repository.ts';
export { createItem, editItem, getItem, trashItem } from './items/service.ts';
export { itemView } from './items/views.ts';
export {
  findCollection,
  visibleCollections,
  type CollectionRow,
  type StoredCollection,
} from './repository.ts';
export { getFavourites } from './favourites/service.ts';
export { placeItems } from './pockets/placing.ts';
export { itemPocket } from './pockets/pockets_sql.ts';
export { placedBetween } from './pockets/repository.ts';
export { getBinderPages, rearrangePockets } from './pockets/service.ts';
export { itemsRepriced, type ListingPrice } from './pricing/hooks.ts';
export { insertSales } from './sales/repository.ts';
export { scopeOf, type DirectScope, type Scope } from './scope.ts';
export { getCollection, listCollectionsOf } from './service.ts';
export {
  giveBackPieces,
  holdsOn,
  placeHolds,
  releaseHolds,
  takeHeldPieces,
} from './stock/hold_repository.ts';
export { lockItemsForSale } from './stock/repository.ts';
export { addPurchases } from './stock/service.ts';
export type { Hold } from './stock/tables.ts';
export { inBatches } from './bulk/rewriting.ts';
export { waitForTurn } from './bulk/selection_repository.ts';
export { followJoins, itemsJoined, itemsParted } from './twins/hooks.ts';
export { reverted } from './undo/reverting.ts';
export { addCopy } from './suggesting/service.ts';
export { collectionView } from './views.ts';
export {
  forgetValuesFrom,
  insertValues,
  listValuesIn,
  recordValues,
  valuesWithout,
  type DatedValue,
} from './values/recording_repository.ts';
export { insertLaterPieces, listLaterPiecesIn } from './values/later_pieces_repository.ts';
export { itemsRecounted, noteRecounts, noteUndoneRecounts, type Recount } from './values/recounting.ts';
export { eraseAll, erasingItems } from './trash/erasing.ts';
export { collectionVisible, followAdmits, itemInStock, itemVisible } from './visibility_sql.ts';
export { markFor, itemRecord, wantedBy } from './identity/marks_sql.ts';
export { CHOICE_VALUES } from './finding/filters_sql.ts';
