import { useNavigation } from '@react-navigation/native';
import type { RentalRequest } from '@zaure/domain/rentalRequests';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { invalidateResources } from '../../api/queryClient';
import { Notice } from '../common/Notice';
import { PillButton } from '../common/PillButton';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { CloseRequestButton } from './CloseRequestButton';
import { RequestFacts } from './RequestFacts';
import { RequestHeadline } from './RequestHeadline';
import { ResponseList } from './ResponseList';

/** A request as its tenant sees it. */
export function TenantRequestView({
  rentalRequest,
}: {
  rentalRequest: RentalRequest;
}): ReactElement {
  const navigation = useNavigation();
  const { status, responseCount, takedownReason } = rentalRequest;

  const repostButton = status === 'closed' && takedownReason === null && (
    <PillButton
      icon="refresh"
      label="Post it again"
      onPress={() => navigation.navigate('RentalRequestForm', { template: rentalRequest })}
    />
  );

  return (
    <ScrollBody
      footer={repostButton}
      onRefresh={() => invalidateResources('rentalRequests')}
      className="gap-6 px-6 pt-5">
      <RequestHeadline rentalRequest={rentalRequest} />
      {takedownReason !== null && (
        <Notice
          tone="danger"
          isAlert={false}
          message={`The Zaure team removed this request: ${takedownReason}`}
        />
      )}
      <Section title={responseCount > 0 ? formatCount(responseCount, 'response') : 'Responses'}>
        <ResponseList rentalRequest={rentalRequest} />
      </Section>
      <Section title="What you asked for">
        <RequestFacts rentalRequest={rentalRequest} />
      </Section>
      {status === 'open' && <CloseRequestButton rentalRequestId={rentalRequest.id} />}
    </ScrollBody>
  );
}
