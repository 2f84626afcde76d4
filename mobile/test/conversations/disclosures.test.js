import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import {
  api,
  emitServerEvent,
  readDeviceStorage,
  setIsOnline,
  waitUntilStored,
} from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import {
  COHOST_VIEW,
  CONVERSATION_IDS,
  openConversation,
  storeMessage,
} from './conversationFixtures';

const DISCLOSURES_ROUTE = 'GET /conversations/{id}/disclosures';
const SHARING_ROUTE = 'PUT /conversations/{id}/contact-sharing';
const REVEAL_ROUTE = 'PUT /conversations/{id}/reveal';
const PROPERTY_ROUTE = 'GET /properties/{id}';

const CONTACT = { email: 'elena@example.com', phone: '+15705550142' };
const REVEAL = { ownerName: 'Elena Marchetti', propertyTitle: 'Stargazer Cabin' };
const PROPERTY = buildFixture('PropertyDto', {
  title: REVEAL.propertyTitle,
  ownerName: REVEAL.ownerName,
  addressLine: '12 Sawkill Road, Milford',
  photos: [buildFixture('PhotoDto', { url: 'http://127.0.0.1/signed-photo' })],
});
const DISCLOSED_TEXT_PATTERN = /elena|555-?0142|Stargazer|Sawkill|signed-photo/i;

const listDisclosedTexts = () =>
  screen.queryAllByText(DISCLOSED_TEXT_PATTERN, { includeHiddenElements: true });
const emitChange = () => emitServerEvent('conversation:changed', CONVERSATION_IDS);
const toggleSharing = () => pressControl('switch', 'Share my contact');

function openFullyDisclosedConversation() {
  api.respond(DISCLOSURES_ROUTE, { contact: CONTACT, reveal: REVEAL });
  api.respond(PROPERTY_ROUTE, PROPERTY);
  return openConversation({
    ...COHOST_VIEW,
    isRevealed: true,
    ownerSharesContact: true,
    cohostSharesContact: true,
    contact: CONTACT,
  });
}

describe('contact sharing', () => {
  it('acceptance check 7: shows e-mail and phone only once both share', async () => {
    const updateConversation = await openConversation(
      { ...COHOST_VIEW, ownerSharesContact: true },
      { phone: '+15705550199' },
    );
    expect(listDisclosedTexts()).toHaveLength(0);
    api.respond(SHARING_ROUTE, ({ body }) => {
      api.respond(DISCLOSURES_ROUTE, { contact: CONTACT, reveal: null });
      return updateConversation({ cohostSharesContact: body.isShared });
    });

    await toggleSharing();

    expect(screen.getByText('elena@example.com')).toBeOnTheScreen();
    expect(screen.getByText('(570) 555-0142')).toBeOnTheScreen();
  });

  it.each([
    [/^Call/, 'tel:+15705550142'],
    [/^E-mail/, 'mailto:elena@example.com'],
  ])('opens the link %s as %s', async (name, expectedUrl) => {
    Linking.openURL.mockResolvedValue(true);
    await openFullyDisclosedConversation();

    await pressControl('link', name);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('asks for a phone number on the first share', async () => {
    const updateConversation = await openConversation(COHOST_VIEW);
    api.respond(SHARING_ROUTE, () => updateConversation({ cohostSharesContact: true }));

    await toggleSharing();
    await fillField('Phone number', '(570) 555-0199');
    await pressButton('Share my contact');

    expect(api.listRequests('PATCH /me')[0].body).toEqual({ phone: '(570) 555-0199' });
    expect(screen.getByRole('switch', { name: 'Share my contact' })).toBeChecked();
  });

  it('shares nothing when the phone number is refused', async () => {
    api.refuse('PATCH /me', { fieldErrors: [{ field: 'phone', reason: 'Check this number.' }] });
    await openConversation(COHOST_VIEW);

    await toggleSharing();
    await fillField('Phone number', '555');
    await pressButton('Share my contact');

    expect(screen.getByRole('alert', { name: 'Check this number.' })).toBeOnTheScreen();
    expect(api.listRequests(SHARING_ROUTE)).toEqual([]);
  });

  it('warns a private owner before sharing', async () => {
    await openConversation({}, { phone: '+15705550199' });

    await toggleSharing();

    expect(screen.getByText(/identify you/)).toBeOnTheScreen();
    expect(api.listRequests(SHARING_ROUTE)).toEqual([]);
  });
});

describe('the owner’s reveal', () => {
  it('acceptance check 6: names the co-host who loses access, then moves the reveal', async () => {
    const updateConversation = await openConversation({ otherRevealedCohostName: 'Twin Pines' });
    api.respond(REVEAL_ROUTE, () => updateConversation({ isRevealed: true }));

    await pressButton('Reveal property');
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Twin Pines will lose access.*address/);
    await pressDialogButton('Reveal property');

    expect(screen.getByText('They see the full property')).toBeOnTheScreen();
  });

  it('can be ended', async () => {
    const updateConversation = await openConversation({ isRevealed: true });
    api.respond('DELETE /conversations/{id}/reveal', () =>
      updateConversation({ isRevealed: false }),
    );

    await pressButton('End reveal');
    await pressDialogButton('End reveal');

    expect(screen.getByText('They see your card only')).toBeOnTheScreen();
  });

  it('is refused offline instead of queued', async () => {
    await openConversation();
    await setIsOnline(false);

    await pressButton('Reveal property');
    await pressDialogButton('Reveal property');
    await setIsOnline(true);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(api.listRequests(REVEAL_ROUTE)).toEqual([]);
  });
});

describe('the co-host’s revealed property', () => {
  beforeEach(async () => {
    await openFullyDisclosedConversation();
    await pressButton('See property');
  });

  it('acceptance check 6: is shown in full until another co-host gets the reveal', async () => {
    expect(screen.getByText(PROPERTY.addressLine)).toBeOnTheScreen();
    api.refuse(PROPERTY_ROUTE, { statusCode: 403 });

    await emitChange();

    expect(screen.queryByText(PROPERTY.addressLine)).toBeNull();
    expect(screen.getByText('This property isn’t revealed to you')).toBeOnTheScreen();
  });

  it('never reaches device storage, nor does the contact', async () => {
    await emitServerEvent('message:new', storeMessage({ body: 'A later cache write' }));
    await waitUntilStored('A later cache write');

    expect(await readDeviceStorage()).not.toMatch(DISCLOSED_TEXT_PATTERN);
    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('none');
  });

  it.each([
    ['fails', (route) => api.fail(route)],
    ['never answers', (route) => api.deferResponse(route)],
  ])('leaves every open screen on a change whose refetch %s', async (description, breakRoute) => {
    [DISCLOSURES_ROUTE, PROPERTY_ROUTE, 'GET /conversations/{id}'].forEach(breakRoute);

    await emitChange();

    expect(listDisclosedTexts()).toHaveLength(0);
  });

  it('leaves every open screen when the connection is lost', async () => {
    await setIsOnline(false);

    expect(listDisclosedTexts()).toHaveLength(0);
  });
});
