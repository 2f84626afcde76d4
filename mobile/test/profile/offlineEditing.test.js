import { screen, waitFor } from '@testing-library/react-native';
import { api, relaunchApp, setIsOnline } from '../support/appHarness';
import { storedFileUris } from '../support/fileSystemMock';
import { fillField, pressButton, pressDialogButton } from '../support/userActions';
import {
  buildProfile,
  buildStepPath,
  CONTACT_REASON,
  launchProfile,
  listUpdateBodies,
  OVERVIEW_PATH,
  refuseField,
  serveProfile,
  stubPickedPhoto,
  SUBMIT_ROUTE,
  UPDATE_ROUTE,
  UPLOAD_ROUTE,
} from './profileFixtures';

const listWriteRoutes = () =>
  api.requests
    .map(({ route }) => route)
    .filter((route) => [UPLOAD_ROUTE, UPDATE_ROUTE, SUBMIT_ROUTE].includes(route));

async function saveAndSubmit() {
  await pressButton('Save & exit');
  await pressButton('Preview and submit');
  await pressButton('Submit for review');
}

beforeEach(async () => {
  await launchProfile(buildProfile());
  await pressButton(/^Business/);
  await fillField('About you', 'Call 570-555-0142');
});

describe('an unsaved step', () => {
  it('survives a restart', async () => {
    await relaunchApp({ path: buildStepPath('business') });

    expect(await screen.findByLabelText('About you')).toHaveDisplayValue('Call 570-555-0142');
  });

  it('is flagged in the overview', async () => {
    await pressButton('Close');

    expect(screen.getByText('You have unsaved changes')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await pressButton('Close');
    await pressButton(/^Business/);

    await pressButton('Discard changes');
    await pressDialogButton('Discard');

    expect(screen.getByLabelText('About you')).toHaveDisplayValue('');
    await pressButton('Close');
    expect(screen.queryByText('You have unsaved changes')).toBeNull();
  });
});

describe('a step edited offline', () => {
  beforeEach(() => setIsOnline(false));

  it('sends its photo, its changes and the submission in order after a restart', async () => {
    stubPickedPhoto();
    await pressButton(/Add logo/);
    await saveAndSubmit();
    await relaunchApp({ path: OVERVIEW_PATH });

    await setIsOnline(true);

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(listWriteRoutes()).toEqual([UPLOAD_ROUTE, UPDATE_ROUTE, SUBMIT_ROUTE]);
  });

  it('merges a second save into the first', async () => {
    await pressButton('Save & exit');
    await pressButton(/^Business/);
    await fillField('Years of experience', '7');
    await pressButton('Save & exit');

    await setIsOnline(true);

    await waitFor(() =>
      expect(listUpdateBodies()).toEqual([{ about: 'Call 570-555-0142', experienceYears: 7 }]),
    );
  });

  it('never uploads a photo that was removed again', async () => {
    stubPickedPhoto();
    await pressButton(/Add logo/);
    await pressButton('Remove logo');

    await setIsOnline(true);

    expect(listWriteRoutes()).toEqual([]);
    expect(storedFileUris.size).toBe(0);
  });

  describe('and refused later', () => {
    beforeEach(async () => {
      refuseField('about');
      await saveAndSubmit();
      await setIsOnline(true);
      await pressButton('Fix business');
    });

    it('shows the reason beside the field until it is edited', async () => {
      expect(screen.getByLabelText('About you')).toHaveDisplayValue('Call 570-555-0142');
      expect(screen.getByRole('alert', { name: CONTACT_REASON })).toBeOnTheScreen();

      await fillField('About you', 'Family team.');

      expect(screen.queryByRole('alert', { name: CONTACT_REASON })).toBeNull();
    });

    it('sends the submission only after the correction', async () => {
      serveProfile(buildProfile());
      await fillField('About you', 'Family team.');

      await pressButton('Save');

      expect(await screen.findByText('In review')).toBeOnTheScreen();
      expect(listWriteRoutes()).toEqual([UPDATE_ROUTE, UPDATE_ROUTE, SUBMIT_ROUTE]);
    });
  });
});
