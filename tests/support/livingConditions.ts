import { getSuccessBody } from './apiClient';
import { createCompletedBookings, postReview } from './reviews';

/** Answers every question, with grid and backup hours that total 24. */
export const STATED_CONDITIONS = {
  gridPowerHours: 18,
  backupPowerSource: 'inverter',
  backupPowerHours: 6,
  meterType: 'prepaid',
  waterSource: 'borehole',
  floodFrequency: 'never',
};

/** Posts one review for each entry of reportedHours, and returns the reviews in that order. */
export async function createPowerReports(listing, reportedHours: (number | null)[]) {
  const reviews = [];
  for (const booking of await createCompletedBookings(listing, reportedHours.length)) {
    const powerHours = reportedHours[reviews.length];
    reviews.push(await getSuccessBody(postReview(booking, { powerHours })));
  }
  return reviews;
}
