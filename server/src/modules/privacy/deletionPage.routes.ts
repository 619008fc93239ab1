import { signInInputSchema } from '@zaure/domain/accounts';
import { Router, urlencoded, type Request } from 'express';
import type { ServerContext } from '../../lib/context';
import { toHttpError } from '../../lib/errorHandler';
import { sendHtmlPage } from '../../lib/htmlPage';
import { validateInput } from '../../lib/validation';
import { IP_ADDRESS_LIMIT, verifyCredentials } from '../accounts/credentials.service';
import { createDeletionFormPage, createDeletionConfirmationPage } from './deletionPage';
import { requestDeletion } from './deletionRequests.service';

function getSubmittedIdentifier(request: Request): string {
  const identifier: unknown = request.body?.identifier;
  return typeof identifier === 'string' ? identifier : '';
}

/** Serves users who no longer have the app, and suspended users, who cannot sign in to it. */
export function createDeletionPageRouter(context: ServerContext): Router {
  const { supportEmail } = context.config;
  const router = Router();

  router.get('/delete-my-data', (_request, response) => {
    sendHtmlPage(response, createDeletionFormPage(supportEmail));
  });

  router.post('/delete-my-data', urlencoded(), async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await context.rateLimiter.countAttempt(IP_ADDRESS_LIMIT, String(request.ip));
      const input = await validateInput(signInInputSchema, request.body);
      const user = await verifyCredentials(context, input);
      sendHtmlPage(
        response,
        createDeletionConfirmationPage(await requestDeletion(context, user.id))
      );
    } catch (error) {
      const { status, message } = toHttpError(error, request.log);
      const failure = { identifier: getSubmittedIdentifier(request), errorMessage: message };
      sendHtmlPage(response.status(status), createDeletionFormPage(supportEmail, failure));
    }
  });

  return router;
}
