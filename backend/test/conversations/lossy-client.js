import { connectSocket } from '../support/socket-client';
import { listMessages, sendPayload } from './chat-client';

export const Fault = {
  /** The connection closes right after the send, which the server may or may not store. */
  DROP_CONNECTION: 'dropConnection',
  /** The message is stored, but the client discards the ack. */
  DROP_ACK: 'dropAck',
};

/** Follows the app's protocol: resends until acked, and reads the history on each connection. */
export class LossyClient {
  messageById = new Map();

  constructor(account, conversation) {
    this.account = account;
    this.conversation = conversation;
  }

  async connect() {
    const storeMessage = (message) => this.messageById.set(message.id, message);
    this.socket = await connectSocket(this.account);
    this.socket.on('message:new', storeMessage);
    (await listMessages(this.account, this.conversation)).forEach(storeMessage);
  }

  /** Makes one attempt for each of `faults`, then one that succeeds. */
  async sendMessage(body, faults) {
    const payload = { conversationId: this.conversation.id, clientId: body, body };
    for (const fault of faults) {
      const ack = sendPayload(this.socket, payload);
      if (fault === Fault.DROP_CONNECTION) {
        this.socket.io.engine.close();
        await this.connect();
      } else {
        await ack;
      }
    }
    await sendPayload(this.socket, payload);
  }

  /** Newest first, as the history is. */
  listReceivedMessages() {
    return [...this.messageById.values()].sort((left, right) => right.sequence - left.sequence);
  }
}
