import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dashboard } from '@zaure/domain/dashboard';
import { sendRequest } from './httpClient';

export function useDashboardQuery(): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => sendRequest<Dashboard>('GET', '/dashboard', { signal }),
    meta: { persist: true },
  });
}
