import { includesNight, type CalendarDate } from '@zaure/domain/calendarDates';
import { SYNC_INTERVAL_MINUTES } from '@zaure/domain/calendarSync';
import type { ReactElement } from 'react';
import { useCalendarFeedsQuery } from '../../api/calendarSync';
import { Notice } from '../common/Notice';

interface ExternalBlockNoticeProps {
  listingId: string;
  date: CalendarDate;
}

export function ExternalBlockNotice({ listingId, date }: ExternalBlockNoticeProps): ReactElement {
  const { data: feeds = [] } = useCalendarFeedsQuery(listingId);
  const feedNames = feeds
    .filter((feed) => feed.blockedRanges.some((range) => includesNight(range, date)))
    .map((feed) => `“${feed.name}”`);
  const sourceText = feedNames.join(' and ') || 'another calendar';

  return (
    <Notice
      tone="warning"
      icon="sync-outline"
      message={`This night is blocked by ${sourceText}. Free it there, and it opens here within ${SYNC_INTERVAL_MINUTES} minutes.`}
    />
  );
}
