import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@zaure/domain/pagination';
import { getReceiptFileName, type Receipt } from '@zaure/domain/receipts';
import type { TransactionEntry } from '@zaure/domain/transactions';
import type { RemoteFile } from './files';
import { sendRequest } from './httpClient';
import { usePagedQuery, type PagedQuery } from './pagination';

export function useTransactionsQuery(): PagedQuery<Page<TransactionEntry>> {
  return usePagedQuery({
    queryKey: ['transactions', 'list'],
    url: '/transactions',
    meta: { persist: true },
  });
}

export function useReceiptQuery(bookingId: string): UseQueryResult<Receipt> {
  return useQuery({
    queryKey: ['transactions', 'receipt', bookingId],
    queryFn: ({ signal }) =>
      sendRequest<Receipt>('GET', `/bookings/${bookingId}/receipt`, { signal }),
    meta: { persist: true },
  });
}

export function getReceiptPdfFile(receipt: Receipt): RemoteFile {
  return {
    url: `/bookings/${receipt.bookingId}/receipt.pdf`,
    name: getReceiptFileName(receipt),
    mimeType: 'application/pdf',
  };
}
