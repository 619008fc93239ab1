export const MAX_WISHLIST_SIZE = 500;

/** Every listing in the wishlist, for the hearts on cards. */
export interface WishlistIds {
  listingIds: string[];
}
