import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../../tests/e2e/support/app';
import {
  getChatText,
  interceptMessageSends,
  openChat,
  scrollToOldestMessage,
  submitMessage,
} from '../../tests/e2e/support/chat';
import { signInSeedUser, signUpTenant } from '../../tests/support/accounts';
import { createConversation, sendMessage, sendMessages } from '../../tests/support/messages';
import { createRentalRequest, createRentalResponse } from '../../tests/support/rentalRequests';
import { captureLoadingAndError, captureScreen, scenario } from './capture';
import { LONG_NAME } from './longContent';

async function openInbox(page, options) {
  await openApp(page, options);
  await openTab(page, 'Inbox');
}

async function createEnquiry(tenant) {
  const owner = await signInSeedUser('tunde');
  const { body } = await owner.get('/conversations');
  const { listing } = body.items.find((conversation) => conversation.listing);
  return createConversation({ ...listing, owner }, tenant);
}

scenario('chat of a tenant', async ({ page, context }) => {
  await openInbox(page, { user: await signInSeedUser('amaka') });
  await getButton(page, /gate code/).waitFor();
  await captureScreen(page, 'inbox');

  await pressButton(page, /gate code/);
  await getChatText(page, 'Read').waitFor();
  await captureScreen(page, 'chat');

  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
  await submitMessage(page, 'Perfect, thank you. We should arrive by 4.');
  await captureScreen(page, 'chat-offline');

  await pressButton(page, 'Go back');
  await pressButton(page, /loved the garden/);
  await fillField(page, 'Message', 'Please send it to:\n12 Herbert Macaulay Way\nYaba, Lagos');
  await captureScreen(page, 'chat-offline-draft');

  await pressButton(page, 'Go back');
  await captureScreen(page, 'inbox-offline');
});

scenario('chat of an owner', async ({ page }) => {
  await openInbox(page, { user: await signInSeedUser('tunde'), mode: 'owner' });
  await getButton(page, /Does it have/).waitFor();
  await captureScreen(page, 'inbox-owner');

  await captureLoadingAndError(page, 'chat', /messages/, () => pressButton(page, /Does it have/));
  await pressButton(page, 'Try again');
  await pressButton(page, 'More options');
  await getButton(page, /View booking/).waitFor();
  await captureScreen(page, 'chat-menu');
});

scenario('new chat with a failed message', async ({ page }) => {
  await interceptMessageSends(page, () => ({
    code: 'internal_error',
    message: 'Something went wrong on our side. Try again.',
  }));
  await openChat(page, await createEnquiry(await signUpTenant()));
  await captureScreen(page, 'chat-empty');

  await submitMessage(page, 'Is this place still available?');
  await submitMessage(page, 'We are two adults.');
  await getChatText(page, 'Failed').waitFor();
  await captureScreen(page, 'chat-failed');

  await fillField(page, 'Message', 'We would like to stay for the whole of December. '.repeat(42));
  await captureScreen(page, 'chat-too-long');

  await pressButton(page, 'Delete');
  await getButton(page, 'Delete message').waitFor();
  await captureScreen(page, 'chat-delete');
});

scenario('long chat', async ({ page }) => {
  const tenant = await signUpTenant({ displayName: LONG_NAME });
  const conversation = await createEnquiry(tenant);
  await sendMessages(tenant, conversation, [
    'Ẹ káàárọ̀ sir.',
    'Is this the same flat? https://example.com/properties/lagos/lekki-phase-1/0123456789abcdefghijklmnopqrstuvwxyz',
  ]);
  await sendMessage(
    conversation.owner,
    conversation,
    'Yes, it is. The house rules:\n' +
      'No parties.\nNo smoking indoors.\nVisitors sign in at the gate.\n'.repeat(8) +
      'Thank you.'
  );
  await openChat(page, conversation, conversation.owner);
  await scrollToOldestMessage(page);
  await getButton(page, 'Go to the latest message').waitFor();
  await captureScreen(page, 'chat-scrolled');
});

scenario('chat about a rental request', async ({ page }) => {
  const rentalRequest = await createRentalRequest();
  await createRentalResponse(rentalRequest);
  await openInbox(page, { user: rentalRequest.tenant });
  await pressButton(page, /I have a flat for you/);
  await getButton(page, /Apartment in Lekki/).waitFor();
  await captureScreen(page, 'chat-rental-request');
});

scenario('inbox of a new user', async ({ page }) => {
  const user = await signUpTenant();
  await captureLoadingAndError(page, 'inbox', /conversations$/, () => openInbox(page, { user }));
  await pressButton(page, 'Try again');
  await getVisibleText(page, 'No messages yet').waitFor();
  await captureScreen(page, 'inbox-empty');
});

scenario('inbox while signed out', async ({ page }) => {
  await openInbox(page, {});
  await getVisibleText(page, 'Talk to owners directly').waitFor();
  await captureScreen(page, 'inbox-signed-out');
});
