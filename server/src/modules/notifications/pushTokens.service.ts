import type { PushTokenInput } from '@zaure/domain/notifications';
import type { ServerContext } from '../../lib/context';
import { lockSession } from '../accounts/sessions.repository';
import { createUnauthenticatedError } from '../accounts/tokens';
import { replacePushToken } from './push.repository';

export function registerPushToken(
  context: ServerContext,
  sessionId: string,
  input: PushTokenInput
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    // The row lock serializes this with another registration and with sign-out.
    const session = await lockSession(transaction, sessionId);
    if (!session) throw createUnauthenticatedError();
    await replacePushToken(transaction, sessionId, input);
  });
}
