import { useWishlistQuery } from '../../api/wishlist';

/** Keeps the wishlist in the offline cache even when its tab is never opened. */
export function WishlistPrefetcher(): null {
  useWishlistQuery();
  return null;
}
