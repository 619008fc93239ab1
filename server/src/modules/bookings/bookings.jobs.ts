import type { PeriodicTask } from '../../lib/jobQueue';
import {
  completeEndedStays,
  declineExpiredRequests,
  expireBookingHolds,
} from './deadlines.service';

export const BOOKING_TASKS: PeriodicTask[] = [
  { name: 'expire_booking_holds', run: expireBookingHolds },
  { name: 'decline_expired_requests', run: declineExpiredRequests },
  { name: 'complete_ended_stays', run: completeEndedStays },
];
