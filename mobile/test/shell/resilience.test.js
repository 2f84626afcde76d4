import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Keyboard } from 'react-native';
import { buildPropertyQueryKey } from '../../src/services/propertyCache';
import { queryClient, refreshQueries } from '../../src/services/queryClient';
import { buildCohost } from '../discovery/discoveryFixtures';
import { buildProperty } from '../property/propertyFixtures';
import { openProperty } from '../property/propertyHarness';
import {
  api,
  launchApp,
  pushService,
  readDeviceStorage,
  rejectSessionToken,
  runAndSettle,
  waitUntilStored,
} from '../support/appHarness';
import { buildCard, buildCohostUser, buildOwner } from '../support/fixtures';
import { fillField, pressButton } from '../support/userActions';

describe('a screen that fails to render', () => {
  const cohost = buildCohost();
  let logError;

  beforeEach(async () => {
    logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    api.respond('GET /cohosts/{id}', { ...cohost, townIds: null });
    await launchApp({ path: `/cohosts/${cohost.id}` });
    await screen.findByText('Something went wrong');
  });

  afterEach(() => logError.mockRestore());

  it('recovers with new data on Try again', async () => {
    api.respond('GET /cohosts/{id}', cohost);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: cohost.businessName })).toBeOnTheScreen();
  });

  it('leads back to the rest of the app', async () => {
    await pressButton('Go back');

    expect(screen.getByRole('tab', { name: 'Explore' })).toBeOnTheScreen();
  });
});

describe('a slow write', () => {
  it('closes no other screen when the user has left its form', async () => {
    api.deferResponse('PATCH /me');
    await launchApp({ user: buildOwner(), path: '/account' });
    await pressButton(/Name, phone and roles/);
    await fillField('Your name', 'Dana W.');
    await pressButton('Save');

    await pressButton('Go back');

    expect(screen.getByRole('tab', { name: 'Account' })).toBeSelected();
  });

  it('caches nothing once its session has ended', async () => {
    const property = buildProperty();
    await openProperty(property, '/publish');
    const sendResponse = api.deferResponse('PUT /properties/{id}/status');
    await screen.findByText('Approved co-hosts will see this card.');
    await pressButton('Publish');
    await rejectSessionToken();

    await runAndSettle(() => sendResponse(property));

    expect(queryClient.getQueryData(buildPropertyQueryKey(property.id))).toBeUndefined();
  });
});

describe('a card that the server starts to refuse', () => {
  it('leaves the device’s storage', async () => {
    const route = 'GET /property-cards/{propertyId}';
    const card = buildCard();
    const user = buildCohostUser();
    api.respond(route, card);
    api.refuse('GET /leads/{propertyId}', { statusCode: 403 });
    await launchApp({ user, path: `/cards/${card.propertyId}` });
    await waitUntilStored(card.title);
    api.refuse(route, { statusCode: 403 });
    await runAndSettle(refreshQueries);

    api.respond('GET /me', { ...user, displayName: 'Later Write' });
    await runAndSettle(refreshQueries);
    await waitUntilStored('Later Write');

    expect(await readDeviceStorage()).not.toContain(card.title);
  });
});

describe('overlays', () => {
  it('dismisses the keyboard for a dialog', async () => {
    await launchApp({ user: buildOwner(), path: `/report/profile/${randomUUID()}` });
    await fillField('Tell us more', 'Asked for a wire transfer.');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Close');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('closes a sheet when a notification opens another screen', async () => {
    await launchApp({ user: buildOwner() });
    await pressButton('Filters');

    await runAndSettle(() => pushService.tapNotification({ path: '/account/outbox' }));

    expect(screen.queryByText('Fee model', { includeHiddenElements: true })).toBeNull();
  });
});
