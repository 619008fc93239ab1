import type { Database } from '../../lib/database';
import type { Email } from '../../lib/mailer';

export function insertOutgoingEmail(
  database: Database,
  userId: string,
  { to, subject, text }: Email
): Promise<{ id: string }> {
  return database
    .insertInto('outgoingEmails')
    .values({ userId, recipient: to, subject, text })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findOutgoingEmail(database: Database, emailId: string): Promise<Email | undefined> {
  return database
    .selectFrom('outgoingEmails')
    .select(['recipient as to', 'subject', 'text'])
    .where('id', '=', emailId)
    .executeTakeFirst();
}

export async function deleteOutgoingEmail(database: Database, emailId: string): Promise<void> {
  await database.deleteFrom('outgoingEmails').where('id', '=', emailId).execute();
}
