import { useNavigation } from '@react-navigation/native';
import type { Report } from '@zaure/domain/moderation';
import { formatCount } from '@zaure/domain/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { WaitingTimeBadge } from '../common/WaitingTimeBadge';
import { RemovalButton } from './RemovalButton';
import { ReportDecisionButton } from './ReportDecisionButton';
import { ReportedContentView } from './ReportedContentView';
import { REPORT_REASON_LABELS, REPORT_TARGET_DISPLAY } from './reportLabels';

export function ReportCard({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const { content, reporter, reportedUser, note } = report;
  const { label, icon } = REPORT_TARGET_DISPLAY[content.type];

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-2">
        <Badge tone="brand" icon={icon} label={label} />
        <WaitingTimeBadge queuedAt={report.createdAt} />
      </View>
      <View className="gap-0.5">
        <AppText role="heading" weight="extrabold">
          {REPORT_REASON_LABELS[report.reason]}
        </AppText>
        <AppText variant="small" color="textMuted">
          {note ? `${reporter.displayName}: “${note}”` : `Reported by ${reporter.displayName}`}
        </AppText>
      </View>
      <ReportedContentView content={content} />
      <ListRow
        title={reportedUser.displayName}
        maxTitleLines={1}
        subtitle={`${formatCount(report.reportCount, 'report')} against them`}
        leading={<Avatar user={reportedUser} />}
        onPress={() => navigation.navigate('AdminAccount', { userId: reportedUser.id })}
      />
      <View className="flex-row gap-3">
        <ReportDecisionButton reportId={report.id} decision="dismiss" />
        {content.type === 'message' || content.type === 'user' ? (
          <ReportDecisionButton reportId={report.id} decision="resolve" />
        ) : (
          <RemovalButton
            contentType={content.type}
            contentId={report.targetId}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}
