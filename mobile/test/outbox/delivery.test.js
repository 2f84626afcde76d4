import { computeRetryDelay } from '../../src/services/outbox/retryPolicy';
import {
  CONNECTION_ERROR,
  createDeferred,
  enqueueWrites,
  listSentNames,
  loadOutbox,
  setIsDeviceOnline,
  settlePromises,
} from './outboxFactory';

const listIdempotencyKeys = (send) =>
  send.mock.calls.map(([, requestConfig]) => requestConfig.headers['Idempotency-Key']);

describe('the outbox', () => {
  it('sends one item at a time', async () => {
    const send = jest.fn(() => createDeferred().promise);

    await enqueueWrites(await loadOutbox({ send }), { name: 'a' }, { name: 'b' });

    expect(listSentNames(send)).toEqual(['a']);
  });

  it('keeps the order through a failed attempt', async () => {
    const send = jest.fn().mockRejectedValueOnce(CONNECTION_ERROR);
    const outbox = await loadOutbox({ send });
    await enqueueWrites(outbox, { name: 'a' }, { name: 'b' }, { name: 'c' });

    await jest.runAllTimersAsync();

    expect(listSentNames(send)).toEqual(['a', 'a', 'b', 'c']);
    expect(outbox.items).toEqual([]);
  });

  it('sends nothing while offline', async () => {
    const send = jest.fn();
    setIsDeviceOnline(false);

    await enqueueWrites(await loadOutbox({ send }), { name: 'a' });

    expect(send).not.toHaveBeenCalled();
  });

  it('repeats the idempotency key on a retry', async () => {
    const send = jest.fn().mockRejectedValueOnce(CONNECTION_ERROR);
    const [item] = await enqueueWrites(await loadOutbox({ send }), { name: 'a' });

    await jest.runAllTimersAsync();

    expect(listIdempotencyKeys(send)).toEqual([item.id, item.id]);
  });

  it('resumes with the same order and keys after a restart during a send', async () => {
    const killedOutbox = await loadOutbox({ send: () => createDeferred().promise });
    const items = await enqueueWrites(killedOutbox, { name: 'a' }, { name: 'b' });
    const send = jest.fn();

    await (await loadOutbox({ send })).flush();

    expect(listIdempotencyKeys(send)).toEqual(items.map((item) => item.id));
  });

  it('doubles the delay after each failure, up to 30 seconds', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
    const startTime = Date.now();
    const attemptSeconds = [];
    async function send() {
      attemptSeconds.push((Date.now() - startTime) / 1000);
      throw CONNECTION_ERROR;
    }
    await enqueueWrites(await loadOutbox({ send }), { name: 'a' });

    await jest.advanceTimersByTimeAsync(100_000);
    randomSpy.mockRestore();

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it('shortens a delay by up to half as jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0);

    expect(computeRetryDelay(3)).toBe(2_000);
  });

  it('skips the delay when a flush was requested during the failed attempt', async () => {
    const attempt = createDeferred();
    const outbox = await loadOutbox({ send: jest.fn().mockReturnValueOnce(attempt.promise) });
    await enqueueWrites(outbox, { name: 'a' });

    outbox.flush();
    attempt.reject(CONNECTION_ERROR);
    await settlePromises();

    expect(outbox.items).toEqual([]);
  });

  it('continues after a delivered item whose cache update throws', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const send = jest.fn().mockResolvedValue({});
    const onSent = jest.fn().mockRejectedValueOnce(new TypeError());

    await enqueueWrites(await loadOutbox({ send, onSent }), { name: 'a' }, { name: 'b' });

    expect(listSentNames(send)).toEqual(['a', 'b']);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it('completes an item whose replay has no body, without caching that', async () => {
    const onSent = jest.fn();
    const outbox = await loadOutbox({ send: async () => '', onSent });

    await enqueueWrites(outbox, { name: 'a' });

    expect(onSent).not.toHaveBeenCalled();
    expect(outbox.items).toEqual([]);
  });

  it.each(['send', 'onSent'])(
    'leaves the next session’s items in storage when stopped during %s',
    async (stepName) => {
      const step = createDeferred();
      const stoppedOutbox = await loadOutbox({
        send: async () => ({}),
        [stepName]: () => step.promise,
      });
      await enqueueWrites(stoppedOutbox, { name: 'a' });
      stoppedOutbox.stop();
      setIsDeviceOnline(false);
      await enqueueWrites(await loadOutbox(), { name: 'b' });

      step.resolve();
      await settlePromises();

      expect((await loadOutbox()).items.map((item) => item.variables.name)).toEqual(['a', 'b']);
    },
  );
});
