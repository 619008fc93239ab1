import type { Listing } from '@zaure/domain/listings';
import type { ListingApproval } from '@zaure/domain/verification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../lib/timeFormat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { listApprovalChanges, type ApprovalChange } from './approvalChanges';

interface ChangesPanelProps {
  approval: ListingApproval;
  listing: Listing;
}

function ChangeRow({ label, previousText, currentText }: ApprovalChange): ReactElement {
  return (
    <View accessible>
      <AppText variant="small" weight="extrabold" color="warning" numberOfLines={4}>
        {`${label}: ${currentText}`}
      </AppText>
      {previousText && <AppText variant="small" color="warning">{`Was ${previousText}`}</AppText>}
    </View>
  );
}

/** What the owner changed since the listing was last verified. */
export function ChangesPanel({ approval, listing }: ChangesPanelProps): ReactElement {
  const changes = listApprovalChanges(approval, listing);
  const approvalDay = formatDay(approval.approvedAt);
  if (changes.length === 0) {
    return <Notice message={`This is the same as when it was verified on ${approvalDay}.`} />;
  }

  return (
    <View className="flex-row gap-2.5 rounded-field bg-warningTint px-3.5 py-3">
      <Icon name="pricetag-outline" size={20} color="warning" />
      <View className="flex-1 gap-1.5">
        <AppText variant="small" weight="semibold" color="warning">
          {`Changed since verified on ${approvalDay}`}
        </AppText>
        {changes.map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </View>
    </View>
  );
}
