import { fireEvent, screen } from '@testing-library/react-native';
import {
  api,
  launchApp,
  readDeviceStorage,
  runAndSettle,
  setIsOnline,
  waitUntilStored,
} from '../support/appHarness';
import { buildFixture, buildOwner } from '../support/fixtures';
import { fillField, pressButton, pressControl } from '../support/userActions';
import {
  buildStaffProfile,
  launchAsStaff,
  reconnectDevice,
  respondWithQueue,
} from './staffHarness';

const DECISION_ROUTE = 'POST /staff/profiles/{id}/decision';
const profile = buildStaffProfile();
const editedProfile = { ...profile, version: 4 };
const nextProfile = buildStaffProfile({ businessName: 'Fern Hollow Co.' });

function openQueue(profiles = [profile]) {
  respondWithQueue('profiles', profiles);
  return launchAsStaff();
}

async function typeRejection(text) {
  await pressButton('Reject');
  await fillField('Your own words', text);
}

describe('the profiles queue', () => {
  it('is not requested for a user who is not staff', async () => {
    await launchApp({ user: buildOwner(), path: '/staff' });

    expect(screen.queryByText('Staff console')).toBeNull();
    expect(api.listRequests('GET /staff/profiles')).toEqual([]);
  });

  it('keeps the counts after a page that has none', async () => {
    const counts = buildFixture('QueueCountsDto', { profiles: 2, reviews: 5 });
    api.respond('GET /staff/profiles', ({ params }) =>
      params.cursor
        ? { items: [nextProfile], nextCursor: null, counts: null }
        : { items: [profile], nextCursor: 'next', counts },
    );
    await launchAsStaff();

    await runAndSettle(() => fireEvent(screen.getByTestId('list'), 'endReached'));

    expect(await screen.findByText('Fern Hollow Co.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Reviews 5' })).toBeOnTheScreen();
  });

  it('shows the contact details of references', async () => {
    await openQueue();

    await pressButton('1 reference');

    expect(screen.getByText('pat@example.com')).toBeOnTheScreen();
  });

  it('shows a pending change as before and after', async () => {
    const change = {
      field: 'about',
      before: [{ text: 'Old text', photo: null }],
      after: [{ text: 'New text', photo: null }],
    };

    await openQueue([{ ...profile, status: 'approved', changes: [change] }]);

    const elements = await screen.findAllByText(/^(Before|After|Old text|New text)$/);
    expect(elements.map(({ props }) => props.children)).toEqual([
      'Before',
      'Old text',
      'After',
      'New text',
    ]);
  });

  it('approves with the displayed version and only the toggles that changed', async () => {
    await openQueue();

    await pressControl('switch', 'Insurance verified');
    await pressButton('Approve');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([
      { status: 'approved', version: 3, isInsuranceVerified: true },
    ]);
  });

  it('does not reject without a reason', async () => {
    await openQueue();

    await typeRejection('  ');
    await pressButton('Reject profile');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(api.listBodies(DECISION_ROUTE)).toEqual([]);
  });

  it('rejects with the preset followed by the typed text', async () => {
    await openQueue();

    await typeRejection('Pat’s number is disconnected. ');
    await pressControl('radio', 'References');
    await pressButton('Reject profile');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([
      {
        status: 'rejected',
        version: 3,
        reason:
          'We couldn’t reach your references. Please check their contact details. Pat’s number is disconnected.',
      },
    ]);
  });

  it('says why reviewers cannot decide their own profile', async () => {
    await openQueue([{ ...profile, canDecide: false }]);

    expect(await screen.findByText('This is your own profile')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('never queues a decision made offline', async () => {
    await openQueue();
    await setIsOnline(false);

    await pressButton('Approve');
    await setIsOnline(true);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(api.listBodies(DECISION_ROUTE)).toEqual([]);
  });

  it('stores neither items nor typed reasons on the device', async () => {
    await openQueue();

    await typeRejection('Unsent reason');
    await waitUntilStored('currentUser');

    expect(await readDeviceStorage()).not.toMatch(/Blue Mountain|Unsent reason/);
  });
});

describe('a profile that changes while it is open', () => {
  it('has no decision buttons after a background refetch', async () => {
    await openQueue();

    respondWithQueue('profiles', [editedProfile]);
    await reconnectDevice();

    expect(await screen.findByText('This changed after you opened it')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('is approved at its new version without the earlier verification', async () => {
    await openQueue();
    await pressControl('switch', 'Insurance verified');
    respondWithQueue('profiles', [editedProfile]);
    await reconnectDevice();

    await pressButton('Show the new version');
    await pressButton('Approve');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([{ status: 'approved', version: 4 }]);
  });

  it('keeps the typed reason through a version conflict', async () => {
    api.refuse(DECISION_ROUTE, { code: 'VERSION_CONFLICT' });
    await openQueue();
    await typeRejection('The logo is not yours.');
    respondWithQueue('profiles', [editedProfile]);

    await pressButton('Reject profile');
    await pressButton('Show the new version');
    await pressButton('Reject');

    expect(screen.getByLabelText('Your own words')).toHaveDisplayValue('The logo is not yours.');
  });

  it('shows the refusal of a second decision and reloads', async () => {
    api.refuse(DECISION_ROUTE, { code: 'ALREADY_DECIDED', reason: 'Already decided.' });
    await openQueue();
    respondWithQueue('profiles', []);

    await pressButton('Approve');

    expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('is not replaced by the next item’s buttons when it leaves the queue', async () => {
    await openQueue([profile, nextProfile]);

    respondWithQueue('profiles', [nextProfile]);
    await reconnectDevice();

    expect(await screen.findByRole('radio', { name: 'Profiles 1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Fern Hollow Co.' })).toBeCollapsed();
  });
});
