/** @import { MessageDto, SendMessageDto } from '../generated/api-types' */
import { ApiError, createConnectionError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { addSocketListener, emitSocketEvent, restartSocket } from './realtime';

/**
 * Sends a message over the socket. Rejects with an ApiError, as an HTTP request does. The server
 * stores a `clientId` once, so a send with an unknown outcome is safe to repeat.
 *
 * @param {SendMessageDto} payload
 * @returns {Promise<MessageDto>}
 */
export function sendMessage(payload) {
  const { clientId } = payload;
  let ackTimer;
  let unsubscribers;

  return new Promise((resolve, reject) => {
    const rejectAsUndelivered = (cause) =>
      reject(createConnectionError(`No ack for clientId=${clientId}: ${cause}`));

    function handleAck(ack) {
      if (ack.clientId !== clientId) {
        return;
      }
      if (ack.error) {
        reject(new ApiError(ack.error));
      } else {
        resolve(ack.message);
      }
    }

    unsubscribers = [
      addSocketListener('message:ack', handleAck),
      addSocketListener('disconnect', () => rejectAsUndelivered('the socket closed')),
    ];
    ackTimer = setTimeout(() => {
      rejectAsUndelivered(`timeout of ${REQUEST_TIMEOUT_MS} ms exceeded`);
      restartSocket();
    }, REQUEST_TIMEOUT_MS);

    if (!emitSocketEvent('message:send', payload)) {
      rejectAsUndelivered('the socket is not connected');
    }
  }).finally(() => {
    clearTimeout(ackTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
}
