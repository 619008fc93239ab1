import {
  conversationInputSchema,
  readReceiptInputSchema,
  type Conversation,
  type Message,
  type ReadReceipt,
  type UnreadMessageCount,
} from '@zaure/domain/messages';
import { pageQuerySchema, type Page } from '@zaure/domain/pagination';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateId, validateInput } from '../../lib/validation';
import { authenticateRequest } from '../accounts/authentication.service';
import { getConversation, listConversations, startConversation } from './conversations.service';
import { countUnreadMessages } from './messages.repository';
import { listMessages, markConversationRead } from './reading.service';

export function createMessagesRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/conversations', async (request, response: Response<Conversation>) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(conversationInputSchema, request.body);
    response.status(201).json(await startConversation(context, user.id, input));
  });

  router.get('/conversations', async (request, response: Response<Page<Conversation>>) => {
    const user = await authenticateRequest(context, request);
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listConversations(context, user.id, query));
  });

  router.get(
    '/conversations/unread-count',
    async (request, response: Response<UnreadMessageCount>) => {
      const user = await authenticateRequest(context, request);
      response.json({ unreadCount: await countUnreadMessages(context.database, user.id) });
    }
  );

  router.get('/conversations/:id', async (request, response: Response<Conversation>) => {
    const user = await authenticateRequest(context, request);
    const conversationId = validateId(request.params.id, 'conversation');
    response.json(await getConversation(context, user.id, conversationId));
  });

  router.get('/conversations/:id/messages', async (request, response: Response<Page<Message>>) => {
    const user = await authenticateRequest(context, request);
    const conversationId = validateId(request.params.id, 'conversation');
    const query = await validateInput(pageQuerySchema, request.query);
    response.json(await listMessages(context, user.id, conversationId, query));
  });

  router.post('/conversations/:id/read', async (request, response: Response<ReadReceipt>) => {
    const user = await authenticateRequest(context, request);
    const conversationId = validateId(request.params.id, 'conversation');
    const { sequenceNumber } = await validateInput(readReceiptInputSchema, request.body);
    response.json(await markConversationRead(context, user.id, conversationId, sequenceNumber));
  });

  return router;
}
