import { screen } from '@testing-library/react-native';
import { api, launchApp, relaunchApp, setIsOnline } from '../support/appHarness';
import { buildCohostUser } from '../support/fixtures';
import { fillField, pressButton } from '../support/userActions';
import {
  buildProfile,
  GET_ROUTE,
  launchProfile,
  OVERVIEW_PATH,
  PREVIEW_PATH,
  SUBMIT_ROUTE,
} from './profileFixtures';

const PROFILE_WITHOUT_TOWNS = buildProfile({ townIds: [], missingFields: ['townIds'] });

describe('the profile overview', () => {
  it('offers to start a profile after an offline launch', async () => {
    await launchProfile(null);
    await setIsOnline(false);

    await relaunchApp({ path: OVERVIEW_PATH });

    expect(screen.getByRole('button', { name: 'Start my profile' })).toBeOnTheScreen();
  });

  it('does not mistake a failed load for a missing profile', async () => {
    api.fail(GET_ROUTE);

    await launchApp({ user: buildCohostUser(), path: OVERVIEW_PATH });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('adds the co-host role to an owner who saves the first step', async () => {
    await launchProfile(null, { roles: ['owner'] });
    await pressButton('Start my profile');
    await fillField('Business name', 'Hemlock Hosts');
    await fillField('Years of experience', '0');

    await pressButton('Continue');

    expect(api.listRequests('PATCH /me')).toMatchObject([{ body: { roles: ['owner', 'cohost'] } }]);
  });

  it('resumes a draft at its first incomplete step', async () => {
    await launchProfile(PROFILE_WITHOUT_TOWNS);

    await pressButton('Continue with towns');

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('shows the reason for a rejection', async () => {
    await launchProfile(buildProfile({ status: 'rejected', rejectReason: 'Use your own logo.' }));

    expect(await screen.findByText(/Use your own logo\./)).toBeOnTheScreen();
  });
});

describe('the profile preview', () => {
  it('submits a complete draft and returns to the pending banner', async () => {
    await launchProfile(buildProfile());
    await pressButton('Preview and submit');

    await pressButton('Submit for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('offers no submission while a step is incomplete', async () => {
    await launchProfile(PROFILE_WITHOUT_TOWNS, { path: PREVIEW_PATH });

    expect(screen.queryByRole('button', { name: 'Submit for review' })).toBeNull();
  });

  it('opens the step that is incomplete', async () => {
    await launchProfile(PROFILE_WITHOUT_TOWNS, { path: PREVIEW_PATH });

    await pressButton(/Add your towns/);

    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('shows a reference without its name or contact', async () => {
    const references = [{ relation: 'Client', name: 'Ana Ortiz', contact: 'ana@example.com' }];

    await launchProfile(buildProfile({ references }), { path: PREVIEW_PATH });

    expect(await screen.findByText('Client')).toBeOnTheScreen();
    expect(screen.queryByText(/Ana Ortiz|ana@example/)).toBeNull();
  });

  it('shows why a submission was refused', async () => {
    await launchProfile(buildProfile(), { path: PREVIEW_PATH });
    api.refuse(SUBMIT_ROUTE, { reason: 'Your profile needs: a town.' });

    await pressButton('Submit for review');

    expect(await screen.findByText('Your profile needs: a town.')).toBeOnTheScreen();
  });
});
