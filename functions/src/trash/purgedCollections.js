import { COLLECTIONS } from '@daysheaf/core';

/** The collections in which a deleted record keeps its content until it is purged. */
export const PURGED_COLLECTION_NAMES = Object.keys(COLLECTIONS).filter(
  (name) => COLLECTIONS[name].writer === 'owner' && !COLLECTIONS[name].isPermanent,
);
