import { screen } from '@testing-library/react-native';
import { api, launchApp, relaunchApp, setIsOnline, socketServer } from '../support/appHarness';
import { buildCohostSummary, buildCohostUser, buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl, signInAs } from '../support/userActions';

const OWNER = buildOwner();
const COHOST = buildFixture('CohostDto', buildCohostSummary());
const CONVERSATION = buildFixture('ConversationDto', { cohostId: COHOST.id, role: 'owner' });
const QUOTE_PATH = `/cohosts/${COHOST.id}/quote`;
const MESSAGE_PATH = `/cohosts/${COHOST.id}/message`;
const NOTE = 'Could you start in March?';

const buildProperty = (overrides) =>
  buildFixture('OwnPropertyDto', {
    ownerId: OWNER.id,
    title: 'Lakeside A-frame',
    townId: 'milford',
    status: 'seeking',
    ...overrides,
  });

function serveProperties(properties) {
  api.respond('GET /cohosts/{id}', COHOST);
  api.respond('GET /properties', () => ({ items: [...properties], nextCursor: null }));
  api.respond(
    'POST /quote-requests',
    buildFixture('QuoteRequestDto', { conversationId: CONVERSATION.id }),
  );
  api.respond('POST /conversations', CONVERSATION);
  api.respond('GET /conversations/{id}', CONVERSATION);
}

async function openInquiry(properties, { user = OWNER, path = QUOTE_PATH } = {}) {
  serveProperties(properties);
  await launchApp({ user, path });
}

const listQuoteRequests = () => api.listBodies('POST /quote-requests');
const getSendButton = () => screen.getByRole('button', { name: /^Send (request|message)$/ });

describe('requesting a quote', () => {
  it('continues the request of a visitor after sign-in', async () => {
    const property = buildProperty();
    serveProperties([property]);
    await launchApp({ path: `/cohosts/${COHOST.id}` });

    await pressButton('Request quote');
    await signInAs(OWNER);
    await fillField('Note', NOTE);
    await pressButton('Send request');

    expect(listQuoteRequests()).toEqual([
      { cohostId: COHOST.id, propertyId: property.id, note: NOTE },
    ]);
  });

  it('sends the chosen property and opens the conversation', async () => {
    const chosenProperty = buildProperty({ title: 'Hemlock Lodge' });
    await openInquiry([buildProperty(), chosenProperty]);

    await pressControl('radio', 'Hemlock Lodge');
    await pressButton('Send request');

    expect(listQuoteRequests()[0].propertyId).toBe(chosenProperty.id);
    expect(api.listRequests('GET /conversations/{id}')[0].path).toContain(CONVERSATION.id);
  });

  it('preselects none of several properties', async () => {
    await openInquiry([buildProperty(), buildProperty({ isPrivate: true })]);

    expect(await screen.findByText('Choose a property first.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it('returns from adding a property with the note kept and that property selected', async () => {
    await openInquiry([buildProperty()]);
    await fillField('Note', NOTE);
    await setIsOnline(false);

    await pressButton('Add new');
    await fillField('Title', 'Hemlock Lodge');
    await fillField('Address', '12 Sawkill Rd, Milford, PA 18337');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Hemlock Lodge' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('keeps the note across a restart', async () => {
    await openInquiry([]);
    await fillField('Note', NOTE);

    await relaunchApp({ path: QUOTE_PATH });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it.each([
    ['a draft', { status: 'draft' }, 'Preview and publish'],
    ['a property hidden from the co-host', { hiddenCohosts: [COHOST] }, 'Review privacy'],
  ])('blocks %s and offers the fix', async (description, overrides, expectedLabel) => {
    await openInquiry([buildProperty(overrides)]);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it.each([
    ['a private property', null, 'You stay anonymous'],
    ['a property revealed to the co-host', COHOST.id, 'They know it’s you'],
  ])('says what %s discloses', async (description, revealedToCohostId, expectedText) => {
    await openInquiry([buildProperty({ isPrivate: true, revealedToCohostId })]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('promises no anonymity toward a co-host with an earlier conversation', async () => {
    const property = buildProperty({ isPrivate: true });
    const summary = buildFixture('ConversationSummaryDto', {
      propertyId: property.id,
      cohostId: COHOST.id,
    });
    api.respond('GET /conversations', buildFixture('ConversationPageDto', { items: [summary] }));

    await openInquiry([property]);

    expect(await screen.findByText('They may know it’s you')).toBeOnTheScreen();
    expect(screen.queryByText('You stay anonymous')).toBeNull();
  });

  it('adds the owner role to a co-host and continues', async () => {
    const user = buildCohostUser();
    api.respond('PATCH /me', ({ body }) => ({ ...user, ...body }));
    await openInquiry([], { user });

    await pressButton('Continue as an owner');

    expect(api.listRequests('PATCH /me')[0].body).toEqual({ roles: ['owner', 'cohost'] });
    expect(await screen.findByRole('button', { name: 'Add a property' })).toBeOnTheScreen();
  });

  it('restores a queued request that the server later refused', async () => {
    await openInquiry([buildProperty()]);
    api.refuse('POST /quote-requests', { reason: 'This co-host isn’t taking new requests.' });
    await fillField('Note', NOTE);
    await setIsOnline(false);
    await pressButton('Send request');
    await setIsOnline(true);

    await relaunchApp({ path: QUOTE_PATH });

    expect(await screen.findByText('This co-host isn’t taking new requests.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });
});

describe('messaging a co-host', () => {
  it('delivers a message about a draft that was written offline', async () => {
    await openInquiry([buildProperty({ status: 'draft' })], { path: MESSAGE_PATH });
    await fillField('Your message', NOTE);
    await setIsOnline(false);
    await pressButton('Send message');

    await setIsOnline(true);

    expect(socketServer.messages).toMatchObject([{ conversationId: CONVERSATION.id, body: NOTE }]);
  });

  it('opens no conversation for a blank message', async () => {
    await openInquiry([buildProperty()], { path: MESSAGE_PATH });
    await fillField('Your message', '  ');

    await pressButton('Send message');

    expect(screen.getByRole('alert', { name: 'This is required.' })).toBeOnTheScreen();
    expect(api.listRequests('POST /conversations')).toEqual([]);
  });
});
