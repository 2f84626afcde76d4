/**
 * Logs hold no personal data: no URL, query string, header, body, IP address or user id.
 * A request is identified by its route pattern. The `detail` of a database error can hold row
 * values, so an error is reduced to its code and stack trace.
 */
export function createLoggerOptions(logStream) {
  const addRoute = (request, response, fields) => ({ ...fields, route: request.route?.path });
  const options = {
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method }),
      res: (response) => ({ statusCode: response.statusCode }),
      err: (error) => ({ code: error.code, stack: error.stack, causeCode: error.cause?.code }),
    },
    customSuccessObject: addRoute,
    customErrorObject: (request, response, error, fields) => addRoute(request, response, fields),
  };
  return { pinoHttp: logStream ? [options, logStream] : options };
}
