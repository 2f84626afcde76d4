import openApiDocument from '../../../openapi/openapi.json';

function listBodyFieldNames(operation) {
  const reference = operation.requestBody?.content['application/json']?.schema.$ref;
  const schema = reference && openApiDocument.components.schemas[reference.split('/').at(-1)];
  return Object.keys(schema?.properties ?? {});
}

/** Every operation in openapi.json, with its `method`, `path` and `route` (both, for titles). */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    route: `${method.toUpperCase()} ${path}`,
    isPublic: operation['x-public'] === true,
    isUpload: Boolean(operation.requestBody?.content['multipart/form-data']),
    bodyFieldNames: listBodyFieldNames(operation),
  })),
);

export const fillPathParameters = (path, getValue) =>
  path.replace(/\{(\w+)\}/g, (placeholder, name) => getValue(name));
