// The validator ignores `nullable` beside `allOf`. No object satisfies this schema, only null.
const NULL_SCHEMA = { type: 'object', nullable: true, minProperties: 1, maxProperties: 0 };

/**
 * Prepares the OpenAPI document for jest-openapi. An undocumented response field fails
 * validation, so a leaked column fails every test that receives it. Schemas are inlined, because
 * the validator would otherwise compile all of them for each response.
 */
export function createStrictDocument({ components, ...document }) {
  const { schemas, ...otherComponents } = components;

  function rewriteSchema(key, value) {
    const schemaName = value?.$ref?.match(/^#\/components\/schemas\/(.+)/)?.[1];
    const schema = schemaName ? schemas[schemaName] : value;
    if (schema?.nullable && schema.allOf) {
      return { anyOf: [...schema.allOf, NULL_SCHEMA] };
    }
    return schema?.properties ? { ...schema, additionalProperties: false } : schema;
  }

  return JSON.parse(JSON.stringify({ ...document, components: otherComponents }, rewriteSchema));
}
