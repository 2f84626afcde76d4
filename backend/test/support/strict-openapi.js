/**
 * Prepares the OpenAPI document for jest-openapi. An undocumented response field fails
 * validation, so a leaked column fails every test that receives it.
 */
export function createStrictDocument(openApiDocument) {
  const document = JSON.parse(JSON.stringify(openApiDocument));
  const objectSchemas = Object.values(document.components.schemas).filter(
    (schema) => schema.properties,
  );
  for (const schema of objectSchemas) {
    schema.additionalProperties = false;
    for (const [name, property] of Object.entries(schema.properties)) {
      // The validator ignores `nullable` beside a reference.
      if (property.nullable && property.allOf) {
        const nullSchema = { type: 'object', nullable: true, minProperties: 1, maxProperties: 0 };
        schema.properties[name] = { anyOf: [...property.allOf, nullSchema] };
      }
    }
  }
  return document;
}
