import type { Review } from '@zaure/domain/reviews';
import type { ServerContext } from '../../lib/context';
import { toPublicUser } from '../accounts/users.mapper';
import type { ReviewDetailRow } from './reviews.repository';

export function toReview(context: ServerContext, row: ReviewDetailRow): Review {
  return {
    id: row.id,
    listingId: row.listingId,
    listingTitle: row.listingTitle,
    author: toPublicUser(context, row.author),
    starCount: row.starCount,
    text: row.text,
    powerHours: row.powerHours,
    createdAt: row.createdAt.toISOString(),
  };
}
