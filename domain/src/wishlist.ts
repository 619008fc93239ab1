export const MAX_WISHLIST_SIZE = 500;

/** Every listing in the wishlist, for the state of each card's wishlist button. */
export interface WishlistIds {
  listingIds: string[];
}
