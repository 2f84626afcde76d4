import { createConversation, createEmptyConversation, createMessage } from '../factories';
import { createApiClient, getBody } from '../support/api-client';
import { deleteProperty, listMessages } from './chat-client';

const listSequences = (page) => page.items.map(({ sequence }) => sequence);

describe('GET /conversations/:id/messages', () => {
  it('is empty for a new conversation', async () => {
    const conversation = await createEmptyConversation();

    expect(await listMessages(conversation.owner, conversation)).toEqual([]);
  });

  it('pages newest first, unaffected by a message that arrives between pages', async () => {
    const conversation = await createConversation();
    await Promise.all([1, 2, 3].map(() => createMessage(conversation)));
    const path = `/conversations/${conversation.id}/messages?limit=2`;

    const firstPage = await getBody(conversation.owner, path);
    await createMessage(conversation);
    const lastPage = await getBody(conversation.owner, `${path}&cursor=${firstPage.nextCursor}`);

    expect(listSequences(firstPage)).toEqual([4, 3]);
    expect(listSequences(lastPage)).toEqual([2, 1]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it.each([
    [2, [2, 1]],
    [1_000, [4, 3]],
  ])('starts a page at maxSequence=%i', async (maxSequence, expectedSequences) => {
    const conversation = await createConversation();
    await Promise.all([1, 2, 3].map(() => createMessage(conversation)));
    const path = `/conversations/${conversation.id}/messages?limit=2&maxSequence=${maxSequence}`;

    expect(listSequences(await getBody(conversation.owner, path))).toEqual(expectedSequences);
  });

  it('refuses a malformed cursor', async () => {
    const { id, owner } = await createConversation();

    const response = await createApiClient(owner).get(`/conversations/${id}/messages?cursor=YWJj`);

    expect(response.status).toBe(422);
  });

  it.each([
    ['owner', ['read', 'declined', 'accepted']],
    ['cohost', ['withdrawn']],
  ])('embeds a pitch with the actions of the %s', async (role, availableActions) => {
    const conversation = await createConversation();

    expect(await listMessages(conversation[role], conversation)).toMatchObject([
      { kind: 'pitch', pitch: { id: conversation.pitch.id, feeValue: 18, availableActions } },
    ]);
  });

  it('keeps a pitch readable for the owner after the property is deleted', async () => {
    const conversation = await createConversation();

    await deleteProperty(conversation);

    expect(await listMessages(conversation.owner, conversation)).toMatchObject([
      { pitch: { status: 'closed', availableActions: [] } },
    ]);
  });
});
