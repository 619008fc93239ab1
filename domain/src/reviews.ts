import { object, type InferType } from 'yup';
import type { PublicUser } from './accounts';
import { createPowerHoursSchema } from './livingConditions';
import type { Page } from './pagination';
import { createIntegerSchema, createTextSchema } from './validation';

export const STAR_COUNTS = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 1_000;

export interface Review {
  id: string;
  listingId: string;
  listingTitle: string;
  author: PublicUser;
  starCount: number;
  /** Empty when the author gave only stars. */
  text: string;
  /** The hours of power a day that the author had. Null is unanswered. */
  powerHours: number | null;
  createdAt: string;
}

export interface RatingFrequency {
  starCount: number;
  reviewCount: number;
}

export interface RatingSummary {
  /** Zero while ratingCount is zero. */
  ratingAverage: number;
  ratingCount: number;
  /** One entry for each star count, from five down to one. */
  distribution: RatingFrequency[];
}

export interface ReviewPage extends Page<Review> {
  /** Covers the whole list. Null after the first page. */
  summary: RatingSummary | null;
}

const INVALID_STAR_COUNT_MESSAGE = 'Choose from 1 to 5 stars.';

export const reviewInputSchema = object({
  starCount: createIntegerSchema('the number of stars', 1, 5)
    .min(1, INVALID_STAR_COUNT_MESSAGE)
    .max(5, INVALID_STAR_COUNT_MESSAGE)
    .required(INVALID_STAR_COUNT_MESSAGE),
  text: createTextSchema('your review', MAX_REVIEW_LENGTH).default(''),
  powerHours: createPowerHoursSchema('the hours of power'),
});
export type ReviewInput = InferType<typeof reviewInputSchema>;

/** `frequencies` may omit a star count that no review has. */
export function summarizeRatings(frequencies: RatingFrequency[]): RatingSummary {
  let ratingCount = 0;
  let starTotal = 0;
  for (const { starCount, reviewCount } of frequencies) {
    ratingCount += reviewCount;
    starTotal += starCount * reviewCount;
  }

  const distribution = [...STAR_COUNTS].reverse().map((starCount) => ({
    starCount,
    reviewCount: frequencies.find((entry) => entry.starCount === starCount)?.reviewCount ?? 0,
  }));
  return {
    ratingAverage: ratingCount === 0 ? 0 : starTotal / ratingCount,
    ratingCount,
    distribution,
  };
}
