import type { Page } from '@zaure/domain/pagination';
import {
  bankAccountInputSchema,
  payoutAccountInputSchema,
  payoutListQuerySchema,
  type Bank,
  type Payout,
  type PayoutAccountResponse,
  type ResolvedAccountName,
} from '@zaure/domain/payouts';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import {
  findOwnPayoutAccount,
  listBanks,
  resolveBankAccount,
  savePayoutAccount,
} from './payoutAccounts.service';
import { getPayout, listPayouts, retryOwnPayout } from './payouts.service';

export function createPayoutsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/payouts', async (request, response: Response<Page<Payout>>) => {
    const owner = await authenticateRequest(context, request);
    const query = await validateInput(payoutListQuerySchema, request.query);
    response.json(await listPayouts(context, owner.id, query));
  });

  router.get('/payouts/:id', async (request, response: Response<Payout>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await getPayout(context, owner.id, validateId(request.params.id, 'payout')));
  });

  router.post('/payouts/:id/retry', async (request, response: Response<Payout>) => {
    const owner = await authenticateRequest(context, request);
    response.json(await retryOwnPayout(context, owner.id, validateId(request.params.id, 'payout')));
  });

  router.get('/banks', async (request, response: Response<Page<Bank>>) => {
    await authenticateRequest(context, request);
    response.json({ items: await listBanks(context), nextCursor: null });
  });

  router.get('/payout-account', async (request, response: Response<PayoutAccountResponse>) => {
    const owner = await authenticateRequest(context, request);
    response.json({ account: await findOwnPayoutAccount(context, owner.id) });
  });

  router.put('/payout-account', async (request, response: Response<PayoutAccountResponse>) => {
    const owner = await authenticateRequest(context, request);
    const input = await validateInput(payoutAccountInputSchema, request.body);
    response.json({ account: await savePayoutAccount(context, owner, input) });
  });

  router.post(
    '/payout-account/resolve',
    async (request, response: Response<ResolvedAccountName>) => {
      const owner = await authenticateRequest(context, request);
      const input = await validateInput(bankAccountInputSchema, request.body);
      const { accountName } = await resolveBankAccount(context, owner.id, input);
      response.json({ accountName });
    }
  );

  return router;
}
