import { InMemorySocketServer } from '../../dev/InMemorySocketServer';
import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { sendMessage } from '../../src/services/messageDelivery';
import {
  closeSocket,
  openSocket,
  reconnectSocket,
  restartSocket,
} from '../../src/services/realtime';

const PAYLOAD = { conversationId: 'conversation-1', clientId: 'client-1', body: 'Hello' };

let server;
let onRejectedToken;

const sendAndCatch = () => sendMessage(PAYLOAD).catch((error) => error);

function refuseConnections(code) {
  server.connectionRefusal = { code };
  restartSocket();
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new InMemorySocketServer();
  onRejectedToken = jest.fn();
  openSocket(server.createSocket(), { onRejectedToken });
});

afterEach(() => {
  closeSocket();
});

describe('sendMessage', () => {
  it('resolves with the acked message and leaves no timer', async () => {
    expect(await sendMessage(PAYLOAD)).toMatchObject({ ...PAYLOAD, sequence: 1 });
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    [422, true],
    [503, false],
  ])('rejects an ack of statusCode=%i with isRefusal=%s', async (statusCode, isRefusal) => {
    server.refusal = { statusCode, reason: 'No.' };

    expect(await sendAndCatch()).toMatchObject({ isRefusal, reason: 'No.' });
  });

  it('emits nothing while disconnected', async () => {
    server.setIsReachable(false);

    expect(await sendAndCatch()).toMatchObject({ isConnectionError: true });
    expect(server.receivedEvents).toEqual([]);
  });

  it('rejects when the socket closes before its own ack', async () => {
    server.isDroppingAcks = true;
    const outcome = sendAndCatch();

    server.emitToClient('message:ack', { clientId: 'client-2', message: {} });
    server.setIsReachable(false);

    expect(await outcome).toMatchObject({ isConnectionError: true });
  });

  it('rejects and replaces the connection after the ack timeout', async () => {
    const connect = jest.spyOn(server.socket, 'connect');
    server.isDroppingAcks = true;
    const outcome = sendAndCatch();

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ isConnectionError: true });
    expect(connect).toHaveBeenCalledTimes(1);
  });
});

describe('a refused connection', () => {
  it('is retried with backoff', async () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(1);
    refuseConnections('INTERNAL_ERROR');
    const connect = jest.spyOn(server.socket, 'connect');

    await jest.advanceTimersByTimeAsync(31_000);
    randomSpy.mockRestore();

    expect(connect).toHaveBeenCalledTimes(5);
  });

  it('is retried at once on reconnectSocket', () => {
    refuseConnections('INTERNAL_ERROR');
    server.connectionRefusal = null;

    reconnectSocket();

    expect(server.socket.connected).toBe(true);
  });

  it('is not retried after closeSocket', () => {
    refuseConnections('INTERNAL_ERROR');

    closeSocket();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('reports a rejected token instead of retrying', () => {
    refuseConnections('SESSION_REQUIRED');

    expect(onRejectedToken).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});
