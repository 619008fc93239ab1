import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { getReceiptFileName, type Receipt } from '@zaure/domain/receipts';
import type { TransactionEntry } from '@zaure/domain/transactions';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { renderReceiptPdf } from './receiptPdf';
import { getReceipt } from './receipts.service';
import { listTransactions } from './transactions.service';

export function createTransactionsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/transactions', async (request, response: Response<Page<TransactionEntry>>) => {
    const user = await authenticateRequest(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listTransactions(context, user.id, query));
  });

  router.get('/bookings/:id/receipt', async (request, response: Response<Receipt>) => {
    const user = await authenticateRequest(context, request);
    response.json(await getReceipt(context, user.id, validateId(request.params.id, 'booking')));
  });

  router.get('/bookings/:id/receipt.pdf', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const receipt = await getReceipt(context, user.id, validateId(request.params.id, 'booking'));
    const content = await renderReceiptPdf(receipt);
    response.attachment(getReceiptFileName(receipt)).send(content);
  });

  return router;
}
