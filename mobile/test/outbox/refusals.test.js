import {
  CONNECTION_ERROR,
  createDeferred,
  enqueueWrites,
  listSentNames,
  loadOutbox,
  REFUSAL,
  SERVER_ERROR,
  settlePromises,
} from './outboxFactory';

describe('a refused item', () => {
  let send;
  let outbox;
  let refusedItem;

  beforeEach(async () => {
    send = jest.fn().mockRejectedValueOnce(REFUSAL);
    outbox = await loadOutbox({ send });
    [refusedItem] = await enqueueWrites(
      outbox,
      { name: 'property' },
      { name: 'photo', dependencyNames: ['property'] },
      { name: 'photoOrder', dependencyNames: ['photo'] },
      { name: 'review' },
    );
    await jest.runAllTimersAsync();
  });

  it('holds back its direct and indirect dependants only', () => {
    expect(listSentNames(send)).toEqual(['property', 'review']);
  });

  it('keeps its variables and reason across a restart', async () => {
    expect((await loadOutbox()).items[0]).toMatchObject({
      variables: { name: 'property' },
      error: { reason: REFUSAL.reason },
    });
  });

  it('is retried with its corrections, before its dependants', async () => {
    send.mockClear();

    outbox.retry(refusedItem.id, { name: 'correctedProperty' });
    await settlePromises();

    expect(listSentNames(send)).toEqual(['correctedProperty', 'photo', 'photoOrder']);
  });

  it('releases its dependants when discarded', async () => {
    send.mockClear();

    await outbox.discard(refusedItem.id);
    await settlePromises();

    expect(listSentNames(send)).toEqual(['photo', 'photoOrder']);
  });
});

describe('a server error', () => {
  it('stops blocking the queue after four attempts', async () => {
    const send = jest.fn(async ({ name }) => name === 'a' && Promise.reject(SERVER_ERROR));
    const outbox = await loadOutbox({ send });
    await enqueueWrites(outbox, { name: 'a' }, { name: 'b' });

    await jest.runAllTimersAsync();

    expect(listSentNames(send)).toEqual(['a', 'a', 'a', 'a', 'b']);
    expect(outbox.items).toMatchObject([{ error: { code: 'INTERNAL_ERROR' } }]);
  });

  it('is retried however many connection errors preceded it', async () => {
    const send = jest.fn();
    [...Array(5).fill(CONNECTION_ERROR), SERVER_ERROR].forEach((error) =>
      send.mockRejectedValueOnce(error),
    );
    const outbox = await loadOutbox({ send });
    await enqueueWrites(outbox, { name: 'a' });

    await jest.runAllTimersAsync();

    expect(outbox.items).toEqual([]);
  });
});

describe('a refusal of a submitted form', () => {
  it('goes to the form while it waits', async () => {
    const outbox = await loadOutbox({ send: jest.fn().mockRejectedValue(REFUSAL) });

    const outcome = outbox.submit('write', { name: 'a' }, new AbortController().signal);

    await expect(outcome).rejects.toBe(REFUSAL);
    expect(outbox.items).toEqual([]);
  });

  it('stays in the outbox once the form has closed', async () => {
    const attempt = createDeferred();
    const abortController = new AbortController();
    const outbox = await loadOutbox({ send: () => attempt.promise });
    outbox.submit('write', { name: 'a' }, abortController.signal);

    abortController.abort();
    attempt.reject(REFUSAL);
    await settlePromises();

    expect(outbox.items).toMatchObject([{ error: { reason: REFUSAL.reason } }]);
  });
});
