// Logs hold no personal data: no URL, query string, header, body, IP address or user id.

// The `detail` of a database error can hold row values.
const serializeError = (error) => ({
  code: error.code,
  stack: error.stack,
  causeCode: error.cause?.code,
});

export function createLoggerOptions(logStream) {
  const options = { wrapSerializers: false, serializers: { err: serializeError } };
  // logRequests replaces the library's middleware, which builds two child loggers per request.
  return { pinoHttp: logStream ? [options, logStream] : options, forRoutes: [] };
}

/** Middleware that logs each request by its route pattern. */
export const logRequests = (logger) => (request, response, next) => {
  const startTime = Date.now();
  response.on('finish', () =>
    logger.log({
      req: { method: request.method },
      res: { statusCode: response.statusCode },
      route: request.route?.path,
      responseTime: Date.now() - startTime,
      msg: 'request completed',
    }),
  );
  next();
};
