import Ajv from 'ajv';
import openApiDocument from '../../../openapi/openapi.json';

const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false });
const validatorBySchemaJson = new Map();

/**
 * A JSON.stringify replacer that converts an OpenAPI schema into JSON Schema. An undocumented
 * field fails validation, so a leaked column fails every test that receives it.
 */
function convertSchema(key, value) {
  const [, , section, name] = value?.$ref?.split('/') ?? [];
  const schema = name ? openApiDocument.components[section][name] : value;
  if (schema?.nullable && schema.allOf) {
    return { anyOf: [...schema.allOf, { type: 'null' }] };
  }
  return schema?.properties ? { ...schema, additionalProperties: false } : schema;
}

function findPathItem(pathname) {
  const { paths } = openApiDocument;
  const isMatch = (pattern) =>
    new RegExp(`^${pattern.replace(/{\w+}/g, '[^/]+')}/?$`).test(pathname);
  return paths[pathname] ?? paths[Object.keys(paths).find(isMatch)];
}

function getValidator(documentedResponse) {
  const json = JSON.stringify(documentedResponse, convertSchema);
  if (!validatorBySchemaJson.has(json)) {
    validatorBySchemaJson.set(
      json,
      ajv.compile(JSON.parse(json).content['application/json'].schema),
    );
  }
  return validatorBySchemaJson.get(json);
}

/** Throws unless openapi.json documents the status and the JSON body of a supertest response. */
export function assertMatchesOpenApi({ request: { method, url }, status, body }) {
  const { pathname } = new URL(url);
  const documentedResponse = findPathItem(pathname)?.[method.toLowerCase()]?.responses[status];
  if (!documentedResponse) {
    throw new Error(`openapi.json has no status=${status} for ${method} ${pathname}`);
  }
  const validateBody = getValidator(documentedResponse);
  if (!validateBody(body)) {
    throw new Error(
      `${method} ${pathname} breaks openapi.json: ${JSON.stringify(validateBody.errors)}`,
    );
  }
}
