import { randomUUID } from 'node:crypto';
import openApiDocument from '../../../openapi/openapi.json';

const { schemas } = openApiDocument.components;

function buildDefaultValue(schema) {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  if (schema.nullable) {
    return null;
  }
  if (reference) {
    const schemaName = reference.split('/').at(-1);
    return schemas[schemaName].enum?.[0] ?? buildFixture(schemaName);
  }
  const valueByFormat = {
    uuid: randomUUID(),
    date: '2027-02-01',
    'date-time': new Date().toISOString(),
  };
  const valueByType = { array: [], boolean: false, integer: 0, number: 0, string: '' };
  return valueByFormat[schema.format] ?? valueByType[schema.type];
}

/**
 * Builds a response object from its OpenAPI schema, with empty values for the fields that
 * `overrides` omits. An unknown field throws, so fixtures cannot drift from the server.
 */
export function buildFixture(schemaName, overrides = {}) {
  const { properties, required = [] } = schemas[schemaName];
  const unknownFields = Object.keys(overrides).filter((field) => !(field in properties));
  if (unknownFields.length > 0) {
    throw new Error(`${schemaName} has no fields=${unknownFields}`);
  }
  const defaults = required.map((field) => [field, buildDefaultValue(properties[field])]);
  return { ...Object.fromEntries(defaults), ...overrides };
}

export const buildOwner = (overrides) =>
  buildFixture('UserDto', {
    email: 'dana@example.com',
    displayName: 'Dana Whitfield',
    roles: ['owner'],
    ...overrides,
  });

export const buildCohostUser = (overrides) =>
  buildFixture('UserDto', {
    email: 'marcus@example.com',
    displayName: 'Marcus Bell',
    roles: ['cohost'],
    cohostId: randomUUID(),
    cohostStatus: 'approved',
    ...overrides,
  });

export const buildCard = (overrides) =>
  buildFixture('PropertyCardDto', {
    isSeeking: true,
    title: 'Lakeside A-frame',
    bedrooms: 4,
    baths: 2.5,
    sleeps: 10,
    tier: 'premium',
    brief: 'Looking for steadier turnovers.',
    servicesNeeded: ['cleaning', 'guest_comms'],
    county: 'Pike',
    townId: 'milford',
    townOrCounty: 'Milford',
    ownerName: 'Dana',
    ...overrides,
  });

export const buildCohostSummary = (overrides) =>
  buildFixture('CohostSummaryDto', {
    businessName: 'Laurel Ridge Hosts',
    experienceYears: 6,
    townIds: ['milford'],
    services: ['cleaning', 'guest_comms'],
    feeModel: 'percent',
    feeValue: 18,
    capacityCurrent: 9,
    capacityMax: 12,
    ...overrides,
  });
