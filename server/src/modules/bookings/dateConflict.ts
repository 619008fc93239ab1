import { DATE_CONFLICT_MESSAGE } from '@zaure/domain/bookings';
import { HttpError } from '../../lib/httpError';

export function createDateConflictError(): HttpError {
  return new HttpError(409, 'date_conflict', DATE_CONFLICT_MESSAGE);
}
