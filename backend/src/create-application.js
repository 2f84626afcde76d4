import { NestFactory } from '@nestjs/core';
import { SwaggerModule } from '@nestjs/swagger';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import { StablePrototypeExpressAdapter } from './common/http/express-adapter';
import { logRequests } from './common/http/logging';
import { createOpenApiDocument } from './common/http/openapi-document';
import { JSON_BODY_LIMIT_KB } from './common/limits';
import { verifyDatabase } from './database/verify-database';
import { PostgresIoAdapter } from './realtime/postgres-io.adapter';

const CORS_PREFLIGHT_MAX_AGE_SECONDS = 7_200;

const HELMET_OPTIONS = {
  // The web version loads photos from this origin.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // The directive would break Swagger UI, whose URLs are all relative, on a plain HTTP server.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
};

// A cached response would outlive a privacy change.
function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

// Shutdown waits for open connections, and a proxy would keep reusing a busy one indefinitely.
const disableKeepAliveOnShutdown = (httpServer) => (request, response, next) => {
  if (!httpServer.listening) {
    response.setHeader('Connection', 'close');
  }
  next();
};

/**
 * Builds the server for an entry point, which then calls `listen`.
 *
 * @param {object} options
 * @param {object} options.config The result of parseEnvironment.
 * @param {object[]} options.externalServices A Nest provider for each token in
 *   external-services.module.js.
 * @param {{ write(line: string): void }} [options.logStream] Defaults to standard output.
 * @param {boolean} [options.isSchedulerEnabled] Defaults to true.
 */
export async function createApplication(options) {
  const { config } = options;
  await verifyDatabase(config.DATABASE_URL);

  const httpAdapter = new StablePrototypeExpressAdapter();
  const app = await NestFactory.create(AppModule.register(options), httpAdapter, {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);
  app.use(logRequests(app.get(Logger)));
  app.use(helmet(HELMET_OPTIONS), disableCaching, disableKeepAliveOnShutdown(app.getHttpServer()));
  app.enableCors({ origin: config.CORS_ORIGINS, maxAge: CORS_PREFLIGHT_MAX_AGE_SECONDS });
  app.useBodyParser('json', { limit: `${JSON_BODY_LIMIT_KB}kb` });
  app.useWebSocketAdapter(new PostgresIoAdapter(app));
  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
