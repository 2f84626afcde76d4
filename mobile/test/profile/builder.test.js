import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { TOWNS } from '../../src/utils/region/regionData';
import { api, readDeviceStorage, waitUntilStored } from '../support/appHarness';
import { storedFileUris } from '../support/fileSystemMock';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import {
  buildProfile,
  CONTACT_REASON,
  launchStep,
  listUpdateBodies,
  PHOTO_ROUTE,
  refuseField,
  stubPickedPhoto,
  UPLOAD_ROUTE,
} from './profileFixtures';

describe('the business step', () => {
  it('sends only the edited field and opens the next step', async () => {
    await launchStep('business');
    await fillField('About you', ' Family team. ');

    await pressButton('Continue');

    expect(listUpdateBodies()).toEqual([{ about: 'Family team.' }]);
    expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
  });

  it('shows a refusal beside its field and keeps the text', async () => {
    await launchStep('business');
    refuseField('about');
    await fillField('About you', 'Call 570-555-0142');

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: CONTACT_REASON })).toBeOnTheScreen();
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('Call 570-555-0142');
  });

  it('tells an approved co-host which changes wait for review', async () => {
    await launchStep('business', buildProfile({ status: 'approved' }));

    expect(await screen.findByText(/name, logo or description waits/)).toBeOnTheScreen();
  });
});

describe('the towns step', () => {
  it('adds a whole county without repeating or dropping a town', async () => {
    await launchStep('towns', buildProfile({ townIds: ['milford', 'blakeslee'] }));
    await pressButton('Select all in Pike County');

    await pressButton('Continue');

    const pikeTownIds = TOWNS.filter((town) => town.county === 'Pike').map((town) => town.id);
    expect(listUpdateBodies()[0].townIds.toSorted()).toEqual(['blakeslee', ...pikeTownIds].sort());
  });

  it('adds a town found by an abbreviated name', async () => {
    await launchStep('towns');
    await fillField('Search by town or ZIP', 'Mt. Pocono');
    await pressControl('checkbox', 'Mount Pocono');

    await pressButton('Continue');

    expect(listUpdateBodies()).toEqual([{ townIds: ['milford', 'mount-pocono'] }]);
  });
});

describe('the work step', () => {
  it('refuses a capacity below the current number of homes', async () => {
    await launchStep('work', buildProfile({ capacityCurrent: 9 }));
    await fillField('Most homes you can handle', '8');

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: 'Enter 9 or more.' })).toBeOnTheScreen();
  });

  it('does not turn a percentage into a monthly fee', async () => {
    await launchStep('work');

    await pressControl('radio', 'Monthly');

    expect(screen.getByLabelText('Your fee')).toHaveDisplayValue('');
  });
});

describe('the specialties step', () => {
  it('saves a typed specialty that was not added yet', async () => {
    await launchStep('specialties');
    await pressControl('checkbox', 'Hot tubs');
    await fillField('Add your own', 'Docks');

    await pressButton('Continue');

    expect(listUpdateBodies()).toEqual([{ specialties: ['Hot tubs', 'Docks'] }]);
  });

  it('saves a portfolio item under the id of its upload', async () => {
    await launchStep('specialties');
    stubPickedPhoto();
    await pressButton('Add photos');
    await fillField('Title of photo 1', 'Chalet');

    await pressButton('Continue');

    const [{ params }] = api.listRequests(UPLOAD_ROUTE);
    expect(listUpdateBodies()).toEqual([
      { portfolio: [{ photoId: params.id, title: 'Chalet', note: null }] },
    ]);
  });

  it('refuses a rating whose link is not a web address', async () => {
    await launchStep('specialties');
    await fillField('Rating', '4.9');
    await fillField('Reviews', '120');
    await fillField('Link to your reviews', 'my Airbnb page');

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: /Enter a link/ })).toBeOnTheScreen();
  });
});

describe('the insurance step', () => {
  it('requires an expiration date with a certificate', async () => {
    await launchStep('insurance');
    stubPickedPhoto();
    await pressButton(/Add certificate/);

    await pressButton('Preview profile');

    expect(screen.getByRole('alert', { name: 'Choose a date.' })).toBeOnTheScreen();
  });

  it('deletes the certificate’s files after its upload', async () => {
    await launchStep('insurance');
    stubPickedPhoto();

    await pressButton(/Add certificate/);

    expect(api.listRequests(UPLOAD_ROUTE)).toHaveLength(1);
    expect(storedFileUris.size).toBe(0);
  });

  it('keeps the certificate and its URL off the device', async () => {
    const photoId = randomUUID();
    const url = 'http://127.0.0.1/signed-certificate';
    api.respond(PHOTO_ROUTE, { id: photoId, url, thumbnailUrl: url });

    await launchStep(
      'insurance',
      buildProfile({ insurance: { photoId, photoUrl: url, expiresOn: '2099-01-01' } }),
    );
    await waitUntilStored('2099-01-01');

    expect(screen.UNSAFE_getByProps({ recyclingKey: photoId }).props).toMatchObject({
      source: { uri: url },
      cachePolicy: 'none',
    });
    expect(await readDeviceStorage()).not.toContain(url);
  });

  it('removes the chosen reference after a confirmation', async () => {
    const references = ['Client', 'Neighbor'].map((relation) => ({
      relation,
      name: null,
      contact: null,
    }));
    await launchStep('insurance', buildProfile({ references }));
    await pressButton('Remove reference 1');
    await pressDialogButton('Remove');

    await pressButton('Preview profile');

    expect(listUpdateBodies()).toEqual([{ references: [references[1]] }]);
  });
});
