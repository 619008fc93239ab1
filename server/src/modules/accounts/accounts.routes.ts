import {
  refreshTokenInputSchema,
  signInInputSchema,
  signUpInputSchema,
  type Session,
  type SessionTokens,
} from '@zaure/domain/accounts';
import {
  passwordResetInputSchema,
  resetCodeRequestSchema,
  type ResetCodeReceipt,
} from '@zaure/domain/passwordReset';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { IP_ADDRESS_LIMIT, signIn, signUp } from './credentials.service';
import { resetPasswordWithCode } from './passwords.service';
import { createProfileRouter } from './profile.routes';
import { requestResetCode } from './resetCodes.service';
import { refreshSession, signOut } from './sessions.service';

export function createAccountsRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/sign-up', async (request, response: Response<Session>) => {
    await context.rateLimiter.countAttempt(IP_ADDRESS_LIMIT, String(request.ip));
    const input = await validateInput(signUpInputSchema, request.body);
    response.status(201).json(await signUp(context, input));
  });

  router.post('/auth/sign-in', async (request, response: Response<Session>) => {
    await context.rateLimiter.countAttempt(IP_ADDRESS_LIMIT, String(request.ip));
    const input = await validateInput(signInInputSchema, request.body);
    response.json(await signIn(context, input));
  });

  router.post('/auth/refresh', async (request, response: Response<SessionTokens>) => {
    const { refreshToken } = await validateInput(refreshTokenInputSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { refreshToken } = await validateInput(refreshTokenInputSchema, request.body);
    await signOut(context, refreshToken);
    response.sendStatus(204);
  });

  router.post('/auth/reset-code', async (request, response: Response<ResetCodeReceipt>) => {
    await context.rateLimiter.countAttempt(IP_ADDRESS_LIMIT, String(request.ip));
    const { identifier } = await validateInput(resetCodeRequestSchema, request.body);
    await requestResetCode(context, identifier);
    response.status(202).json({ supportEmail: context.config.supportEmail });
  });

  router.post('/auth/reset-password', async (request, response: Response<Session>) => {
    await context.rateLimiter.countAttempt(IP_ADDRESS_LIMIT, String(request.ip));
    const input = await validateInput(passwordResetInputSchema, request.body);
    response.json(await resetPasswordWithCode(context, input));
  });

  return router.use(createProfileRouter(context));
}
