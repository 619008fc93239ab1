import {
  refreshTokenInputSchema,
  signInInputSchema,
  signUpInputSchema,
  type Session,
  type SessionTokens,
  type User,
} from '@zaure/domain/accounts';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import type { RateLimit } from '../../lib/rateLimiter';
import { validateInput } from '../../lib/validation';
import { authenticateRequest } from './authentication.service';
import { signIn, signUp } from './credentials.service';
import { refreshSession, signOut } from './sessions.service';
import { toUser } from './users.mapper';

// Carriers put many users behind one IP address, so this limit is high.
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'credentials_per_ip_address',
  maxCount: 300,
  windowSeconds: 60,
  message: 'More than 300 sign-ins came from your network in a minute. Try again shortly.',
};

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

  router.get('/me', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    response.json(toUser(context, user));
  });

  return router;
}
