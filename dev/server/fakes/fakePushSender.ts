import type { PushSender } from '@zaure/server/lib/pushSender';

interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface FakePushSender extends PushSender {
  sentPushes: RecordedPush[];
  isFailing: boolean;
}

export function createFakePushSender(): FakePushSender {
  const pushSender: FakePushSender = {
    sentPushes: [],
    isFailing: false,
    async send(userId, title, body, data) {
      if (pushSender.isFailing) throw new Error('fakePushSender.isFailing is true');
      pushSender.sentPushes.push({ userId, title, body, data });
    },
  };
  return pushSender;
}
