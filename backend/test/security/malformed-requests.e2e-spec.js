import fc from 'fast-check';
import { createJpegBuffer } from '../factories';
import { testContext } from '../support/test-server';
import { fillPathParameters, OPERATIONS } from './api-operations';
import {
  jsonTextArbitrary,
  listJsonExamples,
  listJsonNodes,
  listUrlExamples,
  replaceJsonNode,
  urlTextArbitrary,
} from './malformed-values';
import { checkValues, takeLoggedErrors } from './property-check';
import { createRequestRecords } from './request-records';
import { buildValidRequest } from './valid-requests';

// These valid requests pass validation, but hold no real credential.
const REFUSAL_CODE_BY_ROUTE = {
  'GET /photos/{id}': 'NOT_FOUND',
  'POST /auth/platform': 'IDENTITY_PROVIDER_UNAVAILABLE',
  'POST /auth/verify': 'SIGN_IN_CODE_EXPIRED',
};
const CSV_BY_PATH = {
  '/staff/imports/properties':
    'title,address,bedrooms,baths,sleeps\nCabin,"9 Ann St, Milford, PA 18337",2,1,4',
  '/staff/imports/town-stats':
    'town,listingCount,avgDailyRate,occupancyPct,statsSource,statsAsOf\nMilford,120,438,47,Survey,2024-12-31',
};

async function encodeBody(operation, { body, jsonText = JSON.stringify(body), fileContent }) {
  if (operation.isUpload) {
    const content = fileContent ?? CSV_BY_PATH[operation.path] ?? (await createJpegBuffer());
    const formData = new FormData();
    formData.set('file', new Blob([content]));
    return formData;
  }
  const hasJsonBody = operation.bodyFieldNames.length > 0;
  return hasJsonBody ? new Blob([jsonText], { type: 'application/json' }) : undefined;
}

// supertest would re-encode the URL and open a connection for each request.
async function sendRequest(operation, request) {
  const path = fillPathParameters(operation.path, (name) => request.path[name]);
  const query = Object.entries(request.query).map((entry) => entry.join('='));
  const response = await fetch(`${testContext.server.url}${path}?${query.join('&')}`, {
    method: operation.method.toUpperCase(),
    headers: { Authorization: `Bearer ${request.account.token}` },
    body: await encodeBody(operation, request),
  });
  const responseText = await response.text();
  return { status: response.status, error: response.ok ? undefined : JSON.parse(responseText) };
}

/** Each mutation replaces one part of a valid request. */
function listMutations(operation, validRequest) {
  const urlMutations = operation.parameters
    .filter((parameter) => parameter.in !== 'header')
    .map(({ in: location, name }) => ({
      target: `${location}.${name}`,
      arbitrary: urlTextArbitrary,
      examples: listUrlExamples(name),
      apply: (request, text) => ({
        ...request,
        [location]: { ...request[location], [name]: text },
      }),
    }));
  const bodyMutations = listJsonNodes(validRequest.body).map(({ keys, validValue }) => ({
    target: ['body', ...keys].join('.'),
    arbitrary: jsonTextArbitrary,
    examples: listJsonExamples(validValue),
    apply: (request, text) => ({ ...request, jsonText: replaceJsonNode(request.body, keys, text) }),
  }));
  const fileMutation = {
    target: 'file',
    arbitrary: fc.uint8Array(),
    examples: ['', '\0', '"', Uint8Array.of(0xff, 0xd8, 0xff)],
    apply: (request, fileContent) => ({ ...request, fileContent }),
  };
  return [
    ...urlMutations,
    ...(operation.bodyFieldNames.length > 0 ? bodyMutations : []),
    ...(operation.isUpload ? [fileMutation] : []),
  ];
}

describe('one malformed value in an otherwise valid request', () => {
  it.each(OPERATIONS)('causes no server error in $route', async (operation) => {
    let records = await createRequestRecords();
    const sendValidRequest = () => sendRequest(operation, buildValidRequest(operation, records));
    const { error } = await sendValidRequest();
    const refusalCode = REFUSAL_CODE_BY_ROUTE[operation.route];
    expect(error).toEqual(refusalCode && expect.objectContaining({ code: refusalCode }));

    // A write that succeeds only once needs new records, or later values would stop at its refusal.
    const isRepeatable = (await sendValidRequest()).error?.code === refusalCode;
    let areRecordsConsumed = !isRepeatable;

    for (const mutation of listMutations(operation, buildValidRequest(operation, records))) {
      await checkValues(mutation, async (value) => {
        records = areRecordsConsumed ? await createRequestRecords() : records;
        const request = mutation.apply(buildValidRequest(operation, records), value);

        const response = await sendRequest(operation, request);

        areRecordsConsumed = !isRepeatable && !response.error;
        expect(takeLoggedErrors()).toEqual([]);
        expect(response.status).toBeLessThan(500);
      });
    }
  });
});
