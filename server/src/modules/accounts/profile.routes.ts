import {
  CONTACT_INPUT_SCHEMAS,
  CONTACT_KINDS,
  passwordChangeInputSchema,
  profileInputSchema,
  type User,
} from '@zaure/domain/accounts';
import { Router, type Response } from 'express';
import type { ServerContext } from '../../lib/context';
import { validateInput } from '../../lib/validation';
import { processAvatar } from '../photos/imagePipeline';
import { receivePhoto } from '../photos/photoUpload';
import { authenticateRequest } from './authentication.service';
import { changePassword } from './passwords.service';
import { changeContact, saveAvatar, setAvatarKey } from './profile.service';
import { toUser } from './users.mapper';
import { updateUser } from './users.repository';

export function createProfileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/me', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    response.json(toUser(context, user));
  });

  router.patch('/me', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(profileInputSchema, request.body);
    response.json(toUser(context, await updateUser(context.database, user.id, input)));
  });

  for (const kind of CONTACT_KINDS) {
    router.put(`/me/${kind}`, async (request, response: Response<User>) => {
      const user = await authenticateRequest(context, request);
      const input = await validateInput(CONTACT_INPUT_SCHEMAS[kind], request.body);
      response.json(toUser(context, await changeContact(context, user, kind, input)));
    });
  }

  router.put('/me/password', async (request, response) => {
    const user = await authenticateRequest(context, request);
    const input = await validateInput(passwordChangeInputSchema, request.body);
    await changePassword(context, user, input);
    response.sendStatus(204);
  });

  router.put('/me/avatar', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    const webpImage = await receivePhoto(request, response, processAvatar);
    response.json(toUser(context, await saveAvatar(context, user.id, webpImage)));
  });

  router.delete('/me/avatar', async (request, response: Response<User>) => {
    const user = await authenticateRequest(context, request);
    response.json(toUser(context, await setAvatarKey(context, user.id, null)));
  });

  return router;
}
