import http from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';

function extendWithPrototype(BaseClass, prototype) {
  class Subclass extends BaseClass {}
  Object.setPrototypeOf(Subclass.prototype, prototype);
  return Subclass;
}

/**
 * Express replaces the prototype of each request and response, which defeats V8's inline caches
 * in all code that touches them. Here Node creates both with their final prototypes.
 */
export class StablePrototypeExpressAdapter extends ExpressAdapter {
  initHttpServer() {
    const app = this.getInstance();
    const IncomingMessage = extendWithPrototype(http.IncomingMessage, app.request);
    const ServerResponse = extendWithPrototype(http.ServerResponse, app.response);
    app.request = IncomingMessage.prototype;
    app.response = ServerResponse.prototype;
    this.setHttpServer(http.createServer({ IncomingMessage, ServerResponse }, app));
  }
}
