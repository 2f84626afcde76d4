import { screen } from '@testing-library/react-native';
import { api, setIsOnline } from '../support/appHarness';
import { buildCohostSummary } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import { buildFieldRefusal, buildProperty, buildSeekingProperty } from './propertyFixtures';
import { openProperty, serveProperties } from './propertyHarness';

const PRIVACY_ROUTE = 'PATCH /properties/{id}/privacy';

async function turnOnPrivateSearch(property) {
  await openProperty(property, '/privacy');
  await pressControl('switch', 'Private search');
}

async function searchCohosts(searchText) {
  await openProperty(buildSeekingProperty(), '/privacy');
  await pressButton('Add a co-host to hide from');
  await fillField('Business name', searchText);
}

describe('the privacy screen', () => {
  it('previews the masked card before saving', async () => {
    await turnOnPrivateSearch(buildProperty());

    expect(screen.getByText('Premium 4-bedroom')).toBeOnTheScreen();
    expect(api.listBodies(PRIVACY_ROUTE)).toEqual([]);
  });

  it('says that it needs a connection', async () => {
    await turnOnPrivateSearch(buildProperty());

    await setIsOnline(false);

    expect(screen.getByText(/Privacy changes need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('hides a co-host found by name, after saying what that ends', async () => {
    const cohost = buildCohostSummary({ businessName: 'Summit View' });
    api.respond('GET /cohosts', ({ params }) => ({
      items: params.query === 'summit' ? [cohost] : [],
    }));
    await searchCohosts(' summit ');
    await pressButton('Hide from Summit View');

    await pressButton('Save');
    await screen.findByText(/Any pitch, reveal or contact sharing with Summit View ends/);
    await pressDialogButton('Save changes');

    expect(api.listBodies(PRIVACY_ROUTE)).toEqual([{ hiddenCohostIds: [cohost.id] }]);
  });

  it('hides the property from co-hosts who join later', async () => {
    await openProperty(buildSeekingProperty(), '/privacy');

    await pressControl('switch', 'Hide from co-hosts who join later');
    await pressButton('Save');

    expect(api.listBodies(PRIVACY_ROUTE)).toEqual([{ isHiddenFromNewCohosts: true }]);
  });

  async function saveWithRefusedBrief() {
    const property = buildProperty({ brief: 'Help Dana with turnovers.' });
    await turnOnPrivateSearch(property);
    api.refuse(PRIVACY_ROUTE, buildFieldRefusal('brief', 'Take your name out.', ['Dana']));
    await pressButton('Save');
    return property;
  }

  it('marks identifying text in a refused brief', async () => {
    await saveWithRefusedBrief();

    expect(screen.getByText('Dana')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('saves a corrected brief before the settings', async () => {
    serveProperties(await saveWithRefusedBrief());

    await fillField('Brief', 'Help with turnovers.');
    await pressButton('Save');

    const patches = api.requests.filter(({ route }) => route.startsWith('PATCH'));
    expect(patches.slice(1).map(({ body }) => body)).toEqual([
      { brief: 'Help with turnovers.' },
      { isPrivate: true },
    ]);
  });

  it('opens a fresh draft copy when a published property becomes private', async () => {
    await turnOnPrivateSearch(buildSeekingProperty());

    await pressButton('Save');
    await pressDialogButton('Close and copy');

    expect(api.listBodies('POST /properties/{id}/private-copy')).toEqual([{}]);
    expect(await screen.findByText('Private search is on')).toBeOnTheScreen();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('keeps the search when the owner declines the fresh copy', async () => {
    await turnOnPrivateSearch(buildSeekingProperty());

    await pressControl('radio', 'Keep this search');
    await pressButton('Save');

    expect(api.listBodies(PRIVACY_ROUTE)).toEqual([{ isPrivate: true }]);
  });
});

describe('a fresh copy whose response is lost', () => {
  const COPY_ROUTE = 'POST /properties/{id}/private-copy';

  async function requestCopy() {
    await pressButton('Save');
    await pressDialogButton('Close and copy');
    return api.listRequests(COPY_ROUTE).at(-1).headers['Idempotency-Key'];
  }

  beforeEach(async () => {
    await turnOnPrivateSearch(buildSeekingProperty());
    api.dropResponse(COPY_ROUTE);
  });

  it('is retried with the same idempotency key', async () => {
    const firstKey = await requestCopy();
    await setIsOnline(true);

    expect(await requestCopy()).toMatch(firstKey);
  });

  it('gets a new idempotency key once the settings change', async () => {
    const firstKey = await requestCopy();
    await setIsOnline(true);

    await pressControl('radio', 'County only');

    expect(await requestCopy()).not.toBe(firstKey);
  });
});
