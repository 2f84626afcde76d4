/** Generates the app's enums and input limits from openapi.json. */
import { readFileSync, writeFileSync } from 'node:fs';

const HEADER = '// Generated from openapi/openapi.json by `npm run api:generate`.\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'minItems', 'maxItems'];

const { schemas } = JSON.parse(readFileSync('openapi/openapi.json', 'utf8')).components;

const isEmptyObject = (object) => Object.keys(object).length === 0;

function buildEnum({ enum: values = [] }) {
  return Object.fromEntries(values.map((value) => [value.toUpperCase(), value]));
}

function buildLimits({ properties = {} }) {
  const entries = Object.entries(properties).map(([name, property]) => {
    const keywords = Object.entries({ ...property.items, ...property });
    return [name, Object.fromEntries(keywords.filter(([key]) => LIMIT_KEYWORDS.includes(key)))];
  });
  return Object.fromEntries(entries.filter(([, limits]) => !isEmptyObject(limits)));
}

function writeConstants(outputPath, { getName, buildValue }) {
  const statements = Object.keys(schemas)
    .sort()
    .map((schemaName) => [getName(schemaName), buildValue(schemas[schemaName])])
    .filter(([, value]) => !isEmptyObject(value))
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)};\n`);
  writeFileSync(outputPath, [HEADER, ...statements].join('\n'));
}

writeConstants('mobile/src/generated/api-enums.js', {
  getName: (schemaName) => schemaName,
  buildValue: buildEnum,
});
writeConstants('mobile/src/generated/api-limits.js', {
  getName: (schemaName) => schemaName.replace(/Dto$/, 'Limits'),
  buildValue: buildLimits,
});
