import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { SessionsService } from '../auth/sessions.service';
import { SessionRequiredException } from '../common/errors/api-exceptions';
import { toErrorResponse } from '../common/errors/error-response';

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** A browser cannot set headers on a WebSocket, so it sends `auth.token`. */
const readToken = ({ headers, auth }) =>
  headers.authorization?.replace(/^Bearer /i, '') ?? auth.token;

// Unlike socket.disconnect(), this makes the client reconnect, authenticate again and catch up.
const closeTransport = (socket) => socket?.conn.close();

/**
 * Authenticates sockets and addresses them by user or session. A method with `Local` in its name
 * covers this process; the others cover all server processes.
 */
@WebSocketGateway()
@Dependencies(SessionsService)
export class RealtimeGateway {
  constructor(sessionsService) {
    this.sessionsService = sessionsService;
  }

  afterInit(server) {
    this.server = server;
    server.use((socket, next) =>
      this.authenticateSocket(socket).then(next, (error) => {
        // The client receives `data` with its connect_error event.
        const data = toErrorResponse(error);
        next(Object.assign(new Error(data.message), { data }));
      }),
    );
  }

  async authenticateSocket(socket) {
    const token = readToken(socket.handshake);
    const user = typeof token === 'string' && (await this.sessionsService.findUserByToken(token));
    if (!user) {
      throw new SessionRequiredException();
    }
    socket.data.user = user;
    socket.join([getUserRoom(user.id), getSessionRoom(user.sessionId)]);
  }

  disconnectUser(userId) {
    this.server.in(getUserRoom(userId)).disconnectSockets(true);
  }

  disconnectSession(sessionId) {
    this.server.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  hasLocalSocket(userId) {
    return this.server.sockets.adapter.rooms.has(getUserRoom(userId));
  }

  emitToLocalSockets(userId, eventName, payload) {
    this.server.local.to(getUserRoom(userId)).emit(eventName, payload);
  }

  resetLocalConnections() {
    this.server.sockets.sockets.forEach(closeTransport);
  }

  resetLocalUserConnections(userId) {
    const { adapter, sockets } = this.server.sockets;
    adapter.rooms.get(getUserRoom(userId))?.forEach((id) => closeTransport(sockets.get(id)));
  }
}
