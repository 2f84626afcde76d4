import { createConversation, createMessage } from '../factories';
import { queryAsAdmin } from '../support/database';
import { connectSocket } from '../support/socket-client';
import { connectDevice, getConversation, markRead, sendMessage } from './chat-client';

const listUnreadNotifications = () =>
  queryAsAdmin("SELECT path FROM notifications WHERE kind = 'message' AND read_at IS NULL");

describe('read', () => {
  let conversation;
  let cohostSocket;
  let ownerDevice;

  beforeEach(async () => {
    conversation = await createConversation();
    cohostSocket = await connectSocket(conversation.cohost);
    ownerDevice = await connectDevice(conversation.owner);
  });

  it('leaves only later messages unread', async () => {
    await createMessage(conversation);
    const message = await createMessage(conversation);
    await createMessage(conversation);

    await markRead(cohostSocket, message);

    expect(await getConversation(conversation.cohost, conversation)).toMatchObject({
      readSequence: 3,
      unreadCount: 1,
    });
  });

  it('gives the other party a receipt', async () => {
    const message = await createMessage(conversation);

    await markRead(cohostSocket, message);

    expect(await ownerDevice.takePayloads('read')).toEqual([
      { conversationId: conversation.id, messageId: message.id, sequence: 2, readerRole: 'cohost' },
    ]);
    expect(await getConversation(conversation.owner, conversation)).toMatchObject({
      readSequence: 0,
      otherPartyReadSequence: 2,
    });
  });

  it('ignores an earlier message, another conversation’s message and a malformed payload', async () => {
    const earlierMessage = await createMessage(conversation);
    await markRead(cohostSocket, await createMessage(conversation));
    const foreignMessage = await createMessage(await createConversation(), { sequence: 99 });

    cohostSocket.emit('read', { conversationId: conversation.id, messageId: earlierMessage.id });
    cohostSocket.emit('read', { conversationId: conversation.id, messageId: foreignMessage.id });
    cohostSocket.emit('read', null);
    await markRead(cohostSocket, await createMessage(conversation));

    expect(await ownerDevice.takePayloads('read')).toMatchObject([
      { sequence: 3 },
      { sequence: 4 },
    ]);
  });

  it('does not follow from sending a message', async () => {
    await createMessage(conversation);

    await sendMessage(cohostSocket, conversation);

    expect((await getConversation(conversation.cohost, conversation)).unreadCount).toBe(1);
  });

  it('marks the notifications of that conversation only', async () => {
    const otherConversation = await createConversation({ cohost: conversation.cohost });
    await sendMessage(await connectSocket(otherConversation.owner), otherConversation);
    const { message } = await sendMessage(ownerDevice.socket, conversation);

    await markRead(cohostSocket, message);

    expect(await listUnreadNotifications()).toEqual([
      { path: `/conversations/${otherConversation.id}` },
    ]);
  });

  it('keeps the notifications unread while a later message is unread', async () => {
    const message = await createMessage(conversation);
    await sendMessage(ownerDevice.socket, conversation);

    await markRead(cohostSocket, message);

    expect(await listUnreadNotifications()).toHaveLength(1);
  });
});
