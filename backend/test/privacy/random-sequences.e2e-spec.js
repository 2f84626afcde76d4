import fc from 'fast-check';
import {
  createApprovedCohost,
  createConversation,
  createProperty,
  createPropertyPhoto,
} from '../factories';
import { deleteProperty, patchPrivacy, putStatus } from '../properties/property-requests';
import { createApiClient } from '../support/api-client';
import { resetTestDatabase } from '../support/database';
import { sendUnvalidatedGet } from './unvalidated-request';
import { countVisibleRows, NO_ROWS } from './visible-rows';

// Co-hosts 0 and 1 have a conversation about the property; co-host 2 has none.
const CONTACTED_INDEXES = [0, 1];
const COHOST_INDEXES = [0, 1, 2];

const INITIAL_MODEL = {
  status: 'draft',
  isPrivate: true,
  hiddenIndexes: [],
  revealedIndex: null,
  isDeleted: false,
};

const sendReveal = (method, { id, owner }) =>
  createApiClient(owner)[method](`/conversations/${id}/reveal`);

// `send` performs a command on the server; `predict` returns its expected changes to the model.
const COMMANDS = {
  setStatus: {
    weight: 5,
    argument: fc.constantFrom('seeking', 'seeking', 'paused', 'closed'),
    send: ({ property }, status) => putStatus(property, status),
    predict: (model, status) =>
      status === 'paused' && model.status !== 'seeking' ? {} : { status },
  },
  setPrivate: {
    weight: 2,
    argument: fc.boolean(),
    send: ({ property }, isPrivate) => patchPrivacy(property, { isPrivate }),
    predict: (model, isPrivate) => ({ isPrivate }),
  },
  hideProperty: {
    weight: 4,
    argument: fc.subarray(COHOST_INDEXES, { maxLength: 2 }),
    send: ({ property, cohosts }, indexes) =>
      patchPrivacy(property, { hiddenCohostIds: indexes.map((index) => cohosts[index].id) }),
    predict: ({ revealedIndex }, hiddenIndexes) => ({
      hiddenIndexes,
      revealedIndex: hiddenIndexes.includes(revealedIndex) ? null : revealedIndex,
    }),
  },
  revealProperty: {
    weight: 5,
    argument: fc.constantFrom(...CONTACTED_INDEXES),
    send: ({ conversations }, index) => sendReveal('put', conversations[index]),
    predict: (model, index) =>
      model.hiddenIndexes.includes(index) ? {} : { revealedIndex: index },
  },
  endReveal: {
    weight: 2,
    argument: fc.constantFrom(...CONTACTED_INDEXES),
    send: ({ conversations }, index) => sendReveal('delete', conversations[index]),
    predict: (model, index) => (model.revealedIndex === index ? { revealedIndex: null } : {}),
  },
  deleteProperty: {
    weight: 1,
    argument: fc.constant(null),
    send: ({ property }) => deleteProperty(property),
    predict: () => ({ isDeleted: true }),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, argument }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

async function createFixture() {
  await resetTestDatabase();
  const property = await createProperty({ isPrivate: INITIAL_MODEL.isPrivate });
  await createPropertyPhoto(property);
  const conversations = await Promise.all(
    CONTACTED_INDEXES.map(() => createConversation({ property })),
  );
  const cohosts = [...conversations.map(({ cohost }) => cohost), await createApprovedCohost()];
  return { property, conversations, cohosts };
}

function predictAccess(model, index) {
  const isExcluded = model.isDeleted || model.hiddenIndexes.includes(index);
  const hasCard = !isExcluded && (model.status === 'seeking' || CONTACTED_INDEXES.includes(index));
  const hasReveal = !isExcluded && model.revealedIndex === index;
  const hasCardTitle = hasCard && !model.isPrivate;
  const rowCounts = {
    ...NO_ROWS,
    cards: Number(hasCard),
    properties: Number(hasReveal),
    ownerNames: Number(hasReveal),
    photos: Number(hasReveal || hasCardTitle),
  };
  return { hasCard, hasCardTitle, hasReveal, rowCounts };
}

async function observeAccess(property, cohost) {
  const [cardResponse, propertyResponse, rowCounts] = await Promise.all([
    sendUnvalidatedGet(cohost, `/property-cards/${property.id}`),
    sendUnvalidatedGet(cohost, `/properties/${property.id}`),
    countVisibleRows(cohost),
  ]);
  const hasCardTitle = cardResponse.body.title === property.title;
  return { hasCard: cardResponse.ok, hasCardTitle, hasReveal: propertyResponse.ok, rowCounts };
}

describe('random sequences of publish, hide, reveal and delete', () => {
  it.each([1, 2, 3, 4])(
    'give the predicted access after every step, with seed=%i',
    async (seed) => {
      const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 16, size: 'max' });
      const accessProperty = fc.asyncProperty(sequenceArbitrary, async (steps) => {
        const fixture = await createFixture();
        const model = { ...INITIAL_MODEL };
        for (const [name, argument] of steps) {
          await COMMANDS[name].send(fixture, argument);
          Object.assign(model, COMMANDS[name].predict(model, argument));

          const observed = await Promise.all(
            fixture.cohosts.map((cohost) => observeAccess(fixture.property, cohost)),
          );
          expect(observed).toEqual(COHOST_INDEXES.map((index) => predictAccess(model, index)));
        }
      });

      await fc.assert(accessProperty, { seed, numRuns: 10 });
    },
  );
});
