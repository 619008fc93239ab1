import { expect, type Route } from '@playwright/test';
import { constantFrom, sample } from 'fast-check';
import { setClock } from '../support/control';
import {
  createConversation,
  createNumberedBodies,
  listMessageBodies,
  sendMessages,
} from '../support/messages';
import { getVisibleText, openApp, pressButton, restartApp } from './support/app';
import {
  getChatText,
  interceptMessageSends,
  openChat,
  submitMessage,
  type SendOutcome,
} from './support/chat';
import { test } from './support/fixtures';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side.' };
const RATE_LIMIT_ERROR = { code: 'rate_limited', message: 'You can send 120 messages a minute.' };

async function disconnectNetwork(page) {
  await page.context().setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
}

test('acceptance: a message sent offline shows "Sending", then delivers on reconnect', async ({
  page,
  context,
}) => {
  const conversation = await createConversation();
  await openChat(page, conversation);
  await disconnectNetwork(page);

  await submitMessage(page, 'We should arrive by 4.');
  await expect(getChatText(page, 'Sending')).toBeVisible();
  expect(await listMessageBodies(conversation)).toEqual([]);

  await context.setOffline(false);
  await expect(getChatText(page, 'Sent')).toBeVisible();
  expect(await listMessageBodies(conversation)).toEqual(['We should arrive by 4.']);
});

test('delivers 100 messages once and in order across random disconnections and a restart', async ({
  page,
}) => {
  test.slow();
  const conversation = await createConversation();
  const bodies = createNumberedBodies(100);
  const outcomes = sample(
    constantFrom<SendOutcome>(...Array(8).fill('deliver'), 'dropMessage', 'dropAcknowledgement'),
    { seed: 7, numRuns: 300 }
  );
  let attemptCount = 0;
  let hasRestarted = false;
  // Nothing is delivered from attempt 40 until the restart, so the restart finds a queue.
  await interceptMessageSends(page, () =>
    attemptCount < 40 || hasRestarted ? outcomes[attemptCount++] : 'dropMessage'
  );
  await openChat(page, conversation);

  for (const body of bodies.slice(0, 60)) await submitMessage(page, body);
  await restartApp(page, `conversations/${conversation.id}`);
  hasRestarted = true;
  for (const body of bodies.slice(60)) await submitMessage(page, body);

  await expect(getChatText(page, 'Sending')).toHaveCount(0, { timeout: 120_000 });
  expect(await listMessageBodies(conversation)).toEqual(bodies);
  const renderedBodies = await getChatText(page, /^Message \d+$/).allTextContents();
  expect(renderedBodies.reverse()).toEqual(bodies.slice(-renderedBodies.length));
  expect(new Set(outcomes.slice(0, attemptCount)).size).toBe(3);
});

test('resends on a new connection when an acknowledgement times out', async ({ page }) => {
  const conversation = await createConversation();
  const outcomes: SendOutcome[] = ['halfOpen'];
  await interceptMessageSends(page, () => outcomes.pop() ?? 'deliver');
  await openChat(page, conversation);

  await submitMessage(page, 'We have left the house.');

  await expect(getChatText(page, 'Sent')).toBeVisible();
});

test('delivers a queued message after the access token has expired', async ({ page, context }) => {
  const conversation = await createConversation();
  await openChat(page, conversation);
  await disconnectNetwork(page);
  await submitMessage(page, 'Sent an hour later');

  await setClock('2027-02-01T09:00:00Z');
  await context.setOffline(false);

  await expect(getChatText(page, 'Sent')).toBeVisible();
  expect(await listMessageBodies(conversation)).toEqual(['Sent an hour later']);
});

test('shows each message that arrived while offline once', async ({ page, context }) => {
  const conversation = await createConversation();
  await openChat(page, conversation);
  await disconnectNetwork(page);
  await sendMessages(conversation.owner, conversation, createNumberedBodies(3));

  await context.setOffline(false);

  await expect(getChatText(page, /^Message \d$/)).toHaveText([
    'Message 3',
    'Message 2',
    'Message 1',
  ]);
});

test('keeps retrying a rate-limited message', async ({ page }) => {
  const conversation = await createConversation();
  const refusals = Array(3).fill(RATE_LIMIT_ERROR);
  await interceptMessageSends(page, () => refusals.pop() ?? 'deliver');
  await openChat(page, conversation);

  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');

  await expect.poll(() => listMessageBodies(conversation)).toEqual(['First', 'Second']);
});

test('sends a failed message ahead of later ones on retry', async ({ page }) => {
  const conversation = await createConversation();
  let outcome: SendOutcome = 'dropMessage';
  await interceptMessageSends(page, () => outcome);
  await openChat(page, conversation);
  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');
  outcome = SERVER_ERROR;
  await getChatText(page, 'Failed').waitFor();

  outcome = 'deliver';
  await pressButton(page, 'Retry');

  await expect.poll(() => listMessageBodies(conversation)).toEqual(['First', 'Second']);
});

test('keeps a sent message when an older history response arrives after it', async ({ page }) => {
  const conversation = await createConversation();
  await sendMessages(conversation.owner, conversation, createNumberedBodies(2));
  const historyRequest = new Promise<Route>((resolve) => page.route(/\/messages\?/, resolve));
  await openApp(page, { user: conversation.tenant, path: `conversations/${conversation.id}` });
  const route = await historyRequest;
  const response = await route.fetch();
  await submitMessage(page, 'Message 3');
  await expect(getChatText(page, 'Sending')).toBeHidden();

  await route.fulfill({ response });

  await expect(getChatText(page, /^Message \d$/)).toHaveText([
    'Message 3',
    'Message 2',
    'Message 1',
  ]);
});
