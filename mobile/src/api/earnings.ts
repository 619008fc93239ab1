import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getEarningsFileName, type Earnings } from '@zaure/domain/earnings';
import type { RemoteFile } from './files';
import { sendRequest } from './httpClient';

export function useEarningsQuery(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: ['earnings'],
    queryFn: ({ signal }) => sendRequest<Earnings>('GET', '/earnings', { signal }),
    meta: { persist: true },
  });
}

/** `period` is a year, a month, or undefined for every payout. */
export function getEarningsCsvFile(period: string | undefined): RemoteFile {
  return {
    url: '/earnings/export',
    params: { period },
    name: getEarningsFileName(period),
    mimeType: 'text/csv',
  };
}
