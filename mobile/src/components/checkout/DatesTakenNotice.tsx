import { DATE_CONFLICT_MESSAGE } from '@zaure/domain/bookings';
import type { ReactElement } from 'react';
import { Notice } from '../common/Notice';

export function DatesTakenNotice(): ReactElement {
  return <Notice tone="danger" message={DATE_CONFLICT_MESSAGE} />;
}
