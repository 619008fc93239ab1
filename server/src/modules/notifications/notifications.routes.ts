import {
  pushPreferenceInputSchema,
  pushTokenInputSchema,
  type Notification,
  type PushPreferences,
  type UnreadNotificationCount,
} from '@zaure/domain/notifications';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import {
  countUnreadNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './notifications.repository';
import { getPushPreferences, setPushPreference } from './push.repository';
import { registerPushToken } from './pushTokens.service';
import { listNotifications } from './viewing.service';

export function createNotificationsRouter(context: ServerContext): Router {
  const { database, clock } = context;
  const router = Router();

  router.get('/notifications', async (request, response: Response<Page<Notification>>) => {
    const user = await authenticateRequest(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listNotifications(context, user.id, query));
  });

  router.get(
    '/notifications/unread-count',
    async (request, response: Response<UnreadNotificationCount>) => {
      const user = await authenticateRequest(context, request);
      response.json({ unreadCount: await countUnreadNotifications(database, user.id) });
    }
  );

  router.post('/notifications/read', async (request, response) => {
    const user = await authenticateRequest(context, request);
    await markAllNotificationsRead(database, user.id, clock.getCurrentTime());
    response.sendStatus(204);
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const notificationId = validateId(request.params.id, 'notification');
    await markNotificationRead(database, user.id, notificationId, clock.getCurrentTime());
    response.sendStatus(204);
  });

  router.get('/me/push-preferences', async (request, response: Response<PushPreferences>) => {
    const user = await authenticateRequest(context, request);
    response.json(await getPushPreferences(database, user.id));
  });

  router.patch('/me/push-preferences', async (request, response: Response<PushPreferences>) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(pushPreferenceInputSchema, request.body);
    await setPushPreference(database, user.id, input);
    response.json(await getPushPreferences(database, user.id));
  });

  router.post('/me/push-tokens', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(pushTokenInputSchema, request.body);
    await registerPushToken(context, user.sessionId, input);
    response.sendStatus(204);
  });

  return router;
}
