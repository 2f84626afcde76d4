import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import { ErrorDto } from '../errors/error.dto';

const IDEMPOTENCY_KEY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A replay with the same key returns the first result.',
  schema: { type: 'string' },
};

const ERROR_STATUS_CODES = [401, 403, 404, 413, 422, 429, 500, 503];
const ERROR_RESPONSE = {
  description: 'An error.',
  content: { 'application/json': { schema: { $ref: getSchemaPath(ErrorDto) } } },
};

function completeOperation(operation, method) {
  const isPublic = operation['x-public'] === true;
  operation.security = isPublic ? [{}, { bearer: [] }] : [{ bearer: [] }];
  if (!isPublic && method !== 'get') {
    operation.parameters.push(IDEMPOTENCY_KEY_PARAMETER);
  }
  for (const statusCode of ERROR_STATUS_CODES) {
    operation.responses[statusCode] ??= { $ref: '#/components/responses/Error' };
  }
}

export function createOpenApiDocument(app) {
  const config = new DocumentBuilder()
    .setTitle('Pinekey API')
    .setDescription('Matches short-term rental owners in the Poconos with local co-hosts.')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'session token' })
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    extraModels: [ErrorDto],
    operationIdFactory: (controllerName, methodName) => methodName,
  });

  document.components.responses = { Error: ERROR_RESPONSE };
  for (const pathItem of Object.values(document.paths)) {
    for (const [method, operation] of Object.entries(pathItem)) {
      completeOperation(operation, method);
    }
  }
  return document;
}
