import type { PublicUser, User } from '@zaure/domain/accounts';
import type { ServerContext } from '../../lib/context';
import type { PublicUserRow, UserRow } from './users.repository';

export function toPublicUser(context: ServerContext, row: PublicUserRow): PublicUser {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarKey && context.photoStorage.getUrl(row.avatarKey),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export function toUser(context: ServerContext, row: UserRow): User {
  return {
    ...toPublicUser(context, row),
    email: row.email,
    phone: row.phone,
    roles: row.roles,
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}
