import type { Request } from 'express';
import type { IncomingHttpHeaders } from 'node:http';
import type { ServerContext } from '../../lib/context';
import { HttpError } from '../../lib/httpError';
import type { ServerSocket } from '../../lib/realtime';
import { findSessionUser, type AuthenticatedUser } from './sessions.repository';
import { createUnauthenticatedError, verifyAccessToken } from './tokens';

export function findBearerToken(headers: IncomingHttpHeaders): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Reads the session on every call, so revocation and suspension take effect at once. */
async function getSessionUser(
  context: ServerContext,
  sessionId: string
): Promise<AuthenticatedUser> {
  const user = await findSessionUser(context.database, sessionId);
  if (!user) throw createUnauthenticatedError();
  return user;
}

export async function authenticateToken(
  context: ServerContext,
  accessToken: string
): Promise<AuthenticatedUser> {
  return getSessionUser(context, await verifyAccessToken(context, accessToken));
}

/** For routes that also work signed out. A token that is present must be valid. */
export async function findRequestUser(
  context: ServerContext,
  request: Request
): Promise<AuthenticatedUser | undefined> {
  const accessToken = findBearerToken(request.headers);
  return accessToken ? authenticateToken(context, accessToken) : undefined;
}

export async function authenticateRequest(
  context: ServerContext,
  request: Request
): Promise<AuthenticatedUser> {
  const user = await findRequestUser(context, request);
  if (!user) throw createUnauthenticatedError();
  return user;
}

export async function authenticateAdmin(
  context: ServerContext,
  request: Request
): Promise<AuthenticatedUser> {
  const user = await authenticateRequest(context, request);
  if (!user.roles.includes('admin')) {
    throw new HttpError(403, 'forbidden', 'Only the Zaure team can do that.');
  }
  return user;
}

export async function authenticateSocket(
  context: ServerContext,
  socket: ServerSocket
): Promise<AuthenticatedUser> {
  if (!socket.data.session) throw createUnauthenticatedError();
  return getSessionUser(context, socket.data.session.id);
}
