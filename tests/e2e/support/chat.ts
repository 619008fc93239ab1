import type { Page } from '@playwright/test';
import type { ErrorBody } from '@zaure/domain/errors';
import { fillField, openApp, pressButton } from './app';

/** What the network does with one `message:send` frame. An ErrorBody is returned as its refusal. */
export type SendOutcome =
  'deliver' | 'dropMessage' | 'dropAcknowledgement' | 'halfOpen' | ErrorBody;

// A Socket.IO event is 42<id>[name, payload], and its acknowledgement is 43<id>[response].
const SEND_FRAME_PATTERN = /^42(\d+)\["message:send"/;

/**
 * Call it before openApp. Dropping a frame also closes the connection, except with 'halfOpen', which
 * keeps it open and discards every later frame from the app.
 */
export async function interceptMessageSends(page: Page, getOutcome: () => SendOutcome) {
  await page.routeWebSocket(/socket\.io/, (appSocket) => {
    const serverSocket = appSocket.connectToServer();
    let isHalfOpen = false;

    appSocket.onMessage((frame) => {
      const acknowledgementId = SEND_FRAME_PATTERN.exec(String(frame))?.[1];
      const outcome = acknowledgementId ? getOutcome() : 'deliver';
      if (outcome === 'halfOpen') isHalfOpen = true;
      if (isHalfOpen) return;
      if (typeof outcome === 'object') {
        return appSocket.send(`43${acknowledgementId}${JSON.stringify([{ error: outcome }])}`);
      }
      if (outcome === 'dropMessage') return appSocket.close();
      if (outcome === 'dropAcknowledgement') serverSocket.onMessage(() => appSocket.close());
      serverSocket.send(frame);
    });
  });
}

export async function openChat(page: Page, conversation, user = conversation.tenant) {
  await openApp(page, { user, path: `conversations/${conversation.id}` });
  await getMessageList(page).waitFor();
}

function getMessageList(page: Page) {
  return page.getByLabel('Messages', { exact: true });
}

/** Matches the whole text of a bubble or a status mark. */
export function getChatText(page: Page, text: string | RegExp) {
  return getMessageList(page).getByText(text, { exact: true });
}

export async function submitMessage(page: Page, body: string) {
  await fillField(page, 'Message', body);
  await pressButton(page, 'Send');
}

/** The list is inverted, so its largest offset shows the oldest rendered message. */
export function scrollToOldestMessage(page: Page) {
  return getMessageList(page).evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });
}
