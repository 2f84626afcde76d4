/** The part of a socket.io client that the app uses. */
class InMemorySocket {
  listenersByEvent = new Map();
  anyListeners = [];
  connected = false;
  active = false;

  constructor(server) {
    this.server = server;
  }

  on(eventName, listener) {
    this.listenersByEvent.set(eventName, [
      ...(this.listenersByEvent.get(eventName) ?? []),
      listener,
    ]);
  }

  onAny(listener) {
    this.anyListeners.push(listener);
  }

  connect() {
    const { isReachable, connectionRefusal } = this.server;
    this.active = !connectionRefusal;
    if (connectionRefusal) {
      this.notifyListeners('connect_error', { data: connectionRefusal });
    } else {
      this.setIsConnected(isReachable);
    }
    return this;
  }

  disconnect() {
    this.active = false;
    this.setIsConnected(false);
    return this;
  }

  emit(eventName, payload) {
    Promise.resolve().then(() => this.server.receiveEvent(eventName, payload));
  }

  setIsConnected(isConnected) {
    if (this.connected !== isConnected) {
      this.connected = isConnected;
      this.notifyListeners(isConnected ? 'connect' : 'disconnect');
    }
  }

  notifyListeners(eventName, payload) {
    this.listenersByEvent.get(eventName)?.forEach((listener) => listener(payload));
  }
}

/** A stand-in for the chat server. It stores each client id once and echoes acks. */
export class InMemorySocketServer {
  isReachable = true;
  receivedEvents = [];
  messages = [];
  senderRole = 'owner';
  /** When set, this ErrorDto is the ack of each message. */
  refusal = null;
  /** When set, this ErrorDto refuses each handshake. */
  connectionRefusal = null;
  isDroppingAcks = false;

  createSocket = () => {
    this.socket = new InMemorySocket(this);
    return this.socket;
  };

  setIsReachable(isReachable) {
    this.isReachable = isReachable;
    this.socket?.setIsConnected(isReachable && this.socket.active);
  }

  emitToClient(eventName, payload) {
    if (this.socket?.connected) {
      this.socket.anyListeners.forEach((listener) => listener(eventName, payload));
    }
  }

  receiveEvent(eventName, payload) {
    this.receivedEvents.push({ eventName, payload });
    if (eventName === 'message:send') {
      const outcome = this.refusal
        ? { error: this.refusal }
        : { message: this.storeMessage(payload) };
      if (!this.isDroppingAcks) {
        this.emitToClient('message:ack', { clientId: payload.clientId, ...outcome });
      }
    }
  }

  storeMessage({ conversationId, clientId, body }) {
    if (!this.messages.some((message) => message.clientId === clientId)) {
      this.messages.push({
        id: `message-${clientId}`,
        conversationId,
        clientId,
        sequence: this.messages.length + 1,
        senderRole: this.senderRole,
        kind: 'text',
        body,
        pitch: null,
        quoteRequest: null,
        sentAt: new Date().toISOString(),
      });
    }
    return this.messages.find((message) => message.clientId === clientId);
  }
}
