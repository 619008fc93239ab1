import type { UseQueryResult } from '@tanstack/react-query';
import type { ResolvedAccountName } from '@zaure/domain/payouts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCard } from '../common/IconCard';
import { ErrorNotice, Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';

export function AccountNameStatus({
  query,
}: {
  query: UseQueryResult<ResolvedAccountName>;
}): ReactElement | null {
  if (query.data) {
    return (
      <IconCard
        icon="checkmark"
        tone="success"
        title={query.data.accountName}
        subtitle="The name on this account"
      />
    );
  }
  if (query.isFetching) {
    return <Notice tone="neutral" icon="search-outline" message="Checking with the bank…" />;
  }
  if (!query.error) return null;
  return (
    <View>
      <ErrorNotice error={query.error} />
      <TextButton icon="refresh" label="Check again" onPress={query.refetch} />
    </View>
  );
}
