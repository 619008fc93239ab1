import type { Listing } from '@zaure/domain/listings';
import type { ListingVerification } from '@zaure/domain/verification';
import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../stores/sessionStore';
import { Card } from '../common/Card';
import { CheckboxRow } from '../common/CheckboxRow';
import { Notice } from '../common/Notice';
import { ScrollBody } from '../common/ScrollBody';
import { DecisionButtons } from './DecisionButtons';
import { SubmittedDetails } from './SubmittedDetails';
import { VerificationSummary } from './VerificationSummary';

const CHECKLIST_LABELS = [
  'Owner’s identity confirmed',
  'Owner may let this property',
  'Address matches the pin',
  'Photos show this property',
  'The price includes every charge',
];

interface VerificationFormProps {
  verification: ListingVerification;
  onRefresh(): Promise<unknown>;
}

interface Checklist {
  /** The revision that the admin checked. An edit by the owner invalidates checkedLabels. */
  revision: number;
  checkedLabels: string[];
}

function findReadOnlyReason(listing: Listing, adminId: string | undefined): string | undefined {
  if (listing.status !== 'pending') return 'This listing has already been checked.';
  if (listing.owner.id === adminId) return 'This is your listing, so another admin must check it.';
  return undefined;
}

export function VerificationForm({ verification, onRefresh }: VerificationFormProps): ReactElement {
  const { listing } = verification;
  const { revision } = listing;
  const readOnlyReason = findReadOnlyReason(listing, useCurrentUser()?.id);
  const [checklist, setChecklist] = useState<Checklist>({ revision, checkedLabels: [] });
  const isChecklistStale = checklist.revision !== revision;
  const checkedLabels = isChecklistStale ? [] : checklist.checkedLabels;
  const uncheckedCount = CHECKLIST_LABELS.length - checkedLabels.length;

  function setChecked(label: string, isChecked: boolean): void {
    const otherLabels = checkedLabels.filter((checkedLabel) => checkedLabel !== label);
    setChecklist({ revision, checkedLabels: isChecked ? [...otherLabels, label] : otherLabels });
  }

  if (readOnlyReason) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <Notice message={readOnlyReason} />
        <VerificationSummary verification={verification} />
        <SubmittedDetails listing={listing} />
      </ScrollBody>
    );
  }
  const footer = (
    <>
      {isChecklistStale && (
        <Notice
          tone="danger"
          message="The owner has just edited this listing. Go through the checklist again."
        />
      )}
      <DecisionButtons listing={listing} uncheckedCount={uncheckedCount} />
    </>
  );

  return (
    <ScrollBody onRefresh={onRefresh} footer={footer}>
      <VerificationSummary verification={verification} />
      <Card className="px-4 py-2">
        {CHECKLIST_LABELS.map((label) => (
          <CheckboxRow
            key={label}
            label={label}
            isChecked={checkedLabels.includes(label)}
            onChange={(isChecked) => setChecked(label, isChecked)}
          />
        ))}
      </Card>
      <SubmittedDetails listing={listing} />
    </ScrollBody>
  );
}
