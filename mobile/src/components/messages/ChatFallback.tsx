import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { QueryFallback } from '../common/QueryFallback';
import { BubblesSkeleton } from './BubblesSkeleton';
import { ChatHeaderBar } from './ChatHeaderBar';

interface ChatFallbackProps {
  title: string;
  query: UseQueryResult;
}

/** A chat screen while `query` has no data. */
export function ChatFallback({ title, query }: ChatFallbackProps): ReactElement {
  return (
    <>
      <ChatHeaderBar>
        <AppText role="heading" weight="bold">
          {title}
        </AppText>
      </ChatHeaderBar>
      <QueryFallback query={query} skeleton={<BubblesSkeleton />} />
    </>
  );
}
