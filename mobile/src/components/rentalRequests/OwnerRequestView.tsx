import { formatLagosTime } from '@zaure/domain/calendarDates';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import type { ReactElement } from 'react';
import { invalidateResources } from '../../api/queryClient';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { ReportButton } from '../moderation/ReportButton';
import { RequestFacts } from './RequestFacts';
import { RequestHeadline } from './RequestHeadline';
import { RespondButton } from './RespondButton';
import { ResponseCard } from './ResponseCard';

/** A request as everyone but its tenant sees it. */
export function OwnerRequestView({
  rentalRequest,
}: {
  rentalRequest: RentalRequest;
}): ReactElement {
  const { status, tenant, viewerResponse } = rentalRequest;
  const hasAction = status === 'open' || viewerResponse !== null;

  return (
    <ScrollBody
      footer={hasAction && <RespondButton rentalRequest={rentalRequest} />}
      onRefresh={() => invalidateResources('rentalRequests')}
      className="gap-5 px-6 pt-5">
      <RequestHeadline rentalRequest={rentalRequest} />
      {status === 'closed' && (
        <Notice tone="neutral" message="This request has closed and takes no more responses." />
      )}
      <ListRow
        title={tenant.displayName}
        subtitle={`On Zaure since ${formatLagosTime(tenant.createdAt, 'MMMM YYYY')}`}
        leading={<Avatar user={tenant} />}
      />
      <RequestFacts rentalRequest={rentalRequest} />
      {viewerResponse && (
        <Section title="Your response">
          <ResponseCard response={viewerResponse} />
        </Section>
      )}
      <ReportButton target={{ type: 'rental_request', id: rentalRequest.id }} />
    </ScrollBody>
  );
}
