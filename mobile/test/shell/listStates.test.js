import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  launchApp,
  relaunchApp,
  runAndSettle,
  setIsOnline,
  waitUntilStored,
} from '../support/appHarness';
import { buildCard, buildCohostUser, buildFixture } from '../support/fixtures';
import { pressButton } from '../support/userActions';

const ROUTE = 'GET /property-cards';

const buildCardPage = (title, nextCursor = null) =>
  buildFixture('PropertyCardPageDto', { items: [buildCard({ title })], nextCursor });
const openList = () => launchApp({ user: buildCohostUser(), path: '/cards' });

describe('a list', () => {
  it('shows a skeleton during its first load', async () => {
    api.deferResponse(ROUTE);

    await openList();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads again on Retry after a failure', async () => {
    api.fail(ROUTE);
    await openList();
    api.respond(ROUTE, buildCardPage('Creekside Cottage'));

    await pressButton('Retry');

    expect(screen.getByText('Creekside Cottage')).toBeOnTheScreen();
  });

  it('appends the next page at its end', async () => {
    api.respond(ROUTE, ({ params }) =>
      params.cursor ? buildCardPage('Second cabin') : buildCardPage('First cabin', 'cursor-1'),
    );
    await openList();

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(screen.getAllByText(/^(First|Second) cabin$/)).toHaveLength(2);
  });

  it('shows its cached data under the Offline banner after an offline launch', async () => {
    api.respond(ROUTE, buildCardPage('Creekside Cottage'));
    await openList();
    await waitUntilStored('Creekside Cottage');
    await setIsOnline(false);

    await relaunchApp({ path: '/cards' });

    expect(screen.getByText('Creekside Cottage')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows the Offline banner when only the server is unreachable', async () => {
    api.isReachable = false;

    await openList();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('refetches when the connection returns', async () => {
    await openList();
    await setIsOnline(false);
    api.respond(ROUTE, buildCardPage('Creekside Cottage'));

    await setIsOnline(true);

    expect(await screen.findByText('Creekside Cottage')).toBeOnTheScreen();
  });
});
