import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@zaure/mobile/src/api/signOut';
import { nativeDevice } from '@zaure/mobile/src/native/nativeDevice';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  createConversation,
  getUnreadMessageCount,
  listMessageBodies,
  markMessageRead,
  sendMessage,
} from '../../support/messages';
import { blockUser } from '../../support/moderation';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  setNetworkConnected,
} from '../support/app';

// PostgreSQL cannot store a NUL, so the server refuses this body on every attempt.
const REFUSED_BODY = 'Pasted\0text';

async function renderChat(existingConversation?) {
  const conversation = existingConversation ?? (await createConversation());
  await renderApp({ user: conversation.tenant, path: `conversations/${conversation.id}` });
  await screen.findByText(/pay only in Zaure/);
  return conversation;
}

async function submitMessage(body) {
  await fillField('Message', body);
  await pressButton('Send');
}

async function returnToInbox() {
  await pressButton('Go back');
  await pressControl('tab', /Inbox/);
}

test('shows an owner the safety note for owners', async () => {
  const { id, owner } = await createConversation();

  await renderApp({ user: owner, path: `conversations/${id}` });

  expect(await screen.findByText(/never charge for an inspection/)).toBeOnTheScreen();
});

describe('the composer', () => {
  test('is replaced by a link to support when the owner has blocked the tenant', async () => {
    const conversation = await createConversation();
    await sendMessage(conversation.tenant, conversation);
    await blockUser(conversation.owner, conversation.tenant);
    await renderChat(conversation);

    await pressButton('Message support');

    expect(await screen.findByRole('heading', { name: 'Message support' })).toBeOnTheScreen();
  });

  test('re-renders no bubble while the user types', async () => {
    const conversation = await createConversation();
    await sendMessage(conversation.tenant, conversation, 'Good morning');
    await renderChat(conversation);
    // AppText creates its style object on every render.
    const initialStyle = screen.getByText('Good morning').props.style;

    await fillField('Message', 'Is there parking?');

    expect(screen.getByText('Good morning').props.style).toBe(initialStyle);
  });

  test('rises by the height of the keyboard under the offline banner', async () => {
    await renderChat();
    await setNetworkConnected(false);
    const [keyboardHandler] = jest.mocked(useKeyboardHandler).mock.lastCall;

    keyboardHandler.onEnd({ height: 310 });

    await waitFor(() =>
      expect(getAnimatedStyle(screen.getByTestId('keyboard-spacer'))).toEqual({ height: 310 })
    );
  });

  test('shrinks to one line after a multiline draft is sent', async () => {
    await renderChat();

    await submitMessage('Please send it to:\n12 Herbert Macaulay Way\nYaba');

    // Jest's fontScale is 2, so the line has the height of MAX_FONT_SCALE.
    expect(screen.getByLabelText('Message')).toHaveStyle({ height: 61.2 });
  });

  test('does not send whitespace', async () => {
    await renderChat();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('shows the excess character count of a long message', async () => {
    await renderChat();

    await fillField('Message', 'a'.repeat(2_012));

    expect(screen.getByText('Too long to send. Remove 12 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps a draft after the user leaves the chat', async () => {
    await renderChat();
    await fillField('Message', 'Two questions:\nIs there parking?');

    await returnToInbox();
    await pressButton(/Draft: Two questions/);

    expect(await screen.findByLabelText('Message')).toHaveProp(
      'value',
      'Two questions:\nIs there parking?'
    );
  });
});

describe('read receipts', () => {
  test('marks a message as read when the recipient reads it', async () => {
    const conversation = await renderChat();
    const message = await sendMessage(conversation.tenant, conversation);
    await screen.findByText('Sent');

    await markMessageRead(conversation.owner, message);

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  test('counts a new message on the Inbox tab', async () => {
    const conversation = await createConversation();
    await renderApp({ user: conversation.owner, mode: 'owner' });

    await sendMessage(conversation.tenant, conversation);

    expect(await screen.findByRole('tab', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
  });

  test('reports a message as read only once the app is in the foreground', async () => {
    const conversation = await renderChat();
    await act(async () => focusManager.setFocused(false));
    await sendMessage(conversation.owner, conversation, 'Welcome');
    await screen.findByLabelText('Inbox, 1 unread', { includeHiddenElements: true });
    expect(await getUnreadMessageCount(conversation.tenant)).toBe(1);

    await act(async () => focusManager.setFocused(true));

    await waitFor(async () => expect(await getUnreadMessageCount(conversation.tenant)).toBe(0));
  });
});

describe('the outbox', () => {
  test('shows the reason after repeated refusals', async () => {
    await renderChat();

    await submitMessage(REFUSED_BODY);

    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.getByText(/a character we cannot save/)).toBeOnTheScreen();
  });

  test('sends the next message once a failed one is deleted', async () => {
    const conversation = await renderChat();
    await submitMessage(REFUSED_BODY);
    await submitMessage('Good morning');
    await screen.findByText('Waiting');

    await pressButton('Delete');
    await pressButton('Delete message');

    await screen.findByText('Sent');
    expect(await listMessageBodies(conversation)).toEqual(['Good morning']);
  });

  test.each(['outbox', 'messageDrafts'])(
    'removes the text stored in %s on sign-out',
    async (storageKey) => {
      await renderChat();
      await setNetworkConnected(false);
      await submitMessage('Private message');
      await fillField('Message', 'Private draft');
      expect(await AsyncStorage.getItem(storageKey)).toContain('Private');

      await act(() => signOut(nativeDevice.tokenStorage));

      expect(await AsyncStorage.getItem(storageKey)).not.toContain('Private');
    }
  );
});

describe('the offline banner', () => {
  test('omits messages while none is queued', async () => {
    await renderChat();

    await setNetworkConnected(false);

    expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
  });

  test('says that a queued message will send later', async () => {
    await renderChat();
    await setNetworkConnected(false);

    await submitMessage('Is it still free?');

    expect(screen.getByText('You’re offline. Messages will send later.')).toBeOnTheScreen();
  });
});
