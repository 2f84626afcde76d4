import openApiDocument from '../../../openapi/openapi.json';
import { sendUnvalidatedGet } from './unvalidated-request';

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/;

function expandPath(path, parameters, pathValues) {
  const [placeholder, name] = path.match(PATH_PARAMETER_PATTERN) ?? [];
  if (!placeholder) {
    return [path];
  }
  const values = parameters.find((parameter) => parameter.name === name).schema.enum ?? pathValues;
  return values.flatMap((value) =>
    expandPath(path.replace(placeholder, value), parameters, pathValues),
  );
}

/**
 * Calls every GET route in the OpenAPI document, with each of `pathValues` in each path parameter
 * and `searchText` in each required query parameter.
 *
 * @returns {Promise<Array<{ path: string, status: number, text: string }>>}
 */
export async function requestEveryGetRoute(viewer, { pathValues, searchText }) {
  const results = [];
  const pathEntries = Object.entries(openApiDocument.paths).filter(([, { get }]) => get);
  for (const [pathTemplate, { get: operation }] of pathEntries) {
    const query = Object.fromEntries(
      operation.parameters
        .filter((parameter) => parameter.in === 'query' && parameter.required)
        .map(({ name }) => [name, searchText]),
    );
    for (const path of expandPath(pathTemplate, operation.parameters, pathValues)) {
      const { status, text = '' } = await sendUnvalidatedGet(viewer, path).query(query);
      results.push({ path, status, text });
    }
  }
  return results;
}
