import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList, type PagedListProps } from './PagedList';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { CardListSkeleton } from './Skeletons';

interface SegmentedListProps<Item, Segment extends string> extends Omit<
  PagedListProps<Item>,
  'skeleton'
> {
  segments: SegmentedControlProps<Segment>;
  skeleton?: ReactElement;
  /** Sets the padding above the segments. */
  className?: string;
}

/** A list of cards under pinned segments. `query` must belong to the selected segment. */
export function SegmentedList<Item extends { id: string }, Segment extends string>({
  segments,
  skeleton = <CardListSkeleton />,
  className,
  ...listProps
}: SegmentedListProps<Item, Segment>): ReactElement {
  // The key resets the scroll offset when the segment changes.
  return (
    <>
      <View className={clsx('px-6 pb-1', className)}>
        <SegmentedControl {...segments} />
      </View>
      <PagedList key={segments.value} {...listProps} skeleton={skeleton} />
    </>
  );
}
