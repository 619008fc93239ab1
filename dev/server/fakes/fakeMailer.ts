import type { Email, Mailer } from '@zaure/server/lib/mailer';

export interface FakeMailer extends Mailer {
  sentEmails: Email[];
  isFailing: boolean;
}

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    sentEmails: [],
    isFailing: false,
    async send(email) {
      if (mailer.isFailing) throw new Error('fakeMailer.isFailing is true');
      mailer.sentEmails.push(email);
    },
  };
  return mailer;
}
