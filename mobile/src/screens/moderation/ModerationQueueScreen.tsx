import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRecentReviewsQuery, useReportQueueQuery } from '../../api/moderation';
import { EmptyQueueView } from '../../components/admin/EmptyQueueView';
import { PagedList } from '../../components/common/PagedList';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CardListSkeleton } from '../../components/common/Skeletons';
import { TabHeader } from '../../components/common/TabHeader';
import { ModeratedReviewCard } from '../../components/moderation/ModeratedReviewCard';
import { ReportCard } from '../../components/moderation/ReportCard';

const SEGMENTS = ['reports', 'reviews'] as const;
type Segment = (typeof SEGMENTS)[number];

const SEGMENT_LABELS: Record<Segment, string> = { reports: 'Reports', reviews: 'Reviews' };

// Each card has a key, so a recycled row never applies an open sheet or typed reason to another item.

function ReportQueue(): ReactElement {
  const queueQuery = useReportQueueQuery();

  return (
    <PagedList
      query={queueQuery}
      skeleton={<CardListSkeleton />}
      renderItem={(report) => <ReportCard key={report.id} report={report} />}
      emptyView={
        <EmptyQueueView
          icon="flag"
          title="No open reports"
          message="Anything that tenants and owners report appears here."
          query={queueQuery}
        />
      }
    />
  );
}

function RecentReviewList(): ReactElement {
  const reviewsQuery = useRecentReviewsQuery();

  return (
    <PagedList
      query={reviewsQuery}
      skeleton={<CardListSkeleton />}
      renderItem={(review) => <ModeratedReviewCard key={review.id} review={review} />}
      emptyView={
        <EmptyQueueView
          icon="star"
          title="No reviews yet"
          message="Reviews appear here when tenants post them."
          query={reviewsQuery}
        />
      }
    />
  );
}

export function ModerationQueueScreen(): ReactElement {
  const [segment, setSegment] = useState<Segment>('reports');
  const isReportQueue = segment === 'reports';

  return (
    <>
      <TabHeader
        title="Moderation"
        overline={isReportQueue ? 'Reports, oldest first' : 'Reviews, newest first'}
      />
      <View className="px-6 py-1">
        <SegmentedControl
          label="What to moderate"
          options={SEGMENTS}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {isReportQueue ? <ReportQueue /> : <RecentReviewList />}
    </>
  );
}
