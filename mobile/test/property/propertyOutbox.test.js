import { screen } from '@testing-library/react-native';
import { api, relaunchApp, setIsOnline } from '../support/appHarness';
import { fillField, pressButton, pressDialogButton } from '../support/userActions';
import { buildProperty, OUTSIDE_REASON, OUTSIDE_REFUSAL, PIKE_ADDRESS } from './propertyFixtures';
import { openAsOwner, openNewPropertyEditor, serveProperties } from './propertyHarness';

async function saveNewPropertyOffline(addressLine) {
  await openNewPropertyEditor();
  await setIsOnline(false);
  await fillField('Address', addressLine);
  await pressButton('Save');
}

describe('the property editor offline', () => {
  it('lists a new property as waiting across a restart, then sends it once', async () => {
    await saveNewPropertyOffline(PIKE_ADDRESS);

    await relaunchApp({ path: '/properties' });
    expect(screen.getByRole('button', { name: /Creekside/ })).toHaveTextContent(/Waiting to send/);
    await setIsOnline(true);

    expect(api.listBodies('POST /properties')).toMatchObject([{ id: expect.any(String) }]);
    expect(screen.getAllByText('Creekside Cottage')).toHaveLength(1);
    expect(screen.queryByText('Waiting to send')).toBeNull();
  });

  it('edits a property that only the cached list holds', async () => {
    serveProperties(buildProperty());
    await openAsOwner('/properties');
    await setIsOnline(false);
    await pressButton(/Hemlock Lodge/);
    await pressButton('Edit property');

    await fillField('Title', 'Hemlock House');
    await pressButton('Save');

    expect(screen.getByText('Hemlock House')).toBeOnTheScreen();
    expect(screen.getByText('1 change waiting to send')).toBeOnTheScreen();
  });

  it('retries a refused creation as the same item, with the corrected address', async () => {
    await saveNewPropertyOffline('1 Spruce St, Scranton');
    api.refuse('POST /properties', OUTSIDE_REFUSAL);
    await setIsOnline(true);
    serveProperties();

    await pressButton('Review and fix');
    await fillField('Address', PIKE_ADDRESS);
    expect(screen.queryByRole('alert', { name: OUTSIDE_REASON })).toBeNull();
    await pressButton('Save');

    const [refused, retried] = api.listRequests('POST /properties');
    expect(retried.body).toMatchObject({ id: refused.body.id, addressLine: PIKE_ADDRESS });
    expect(retried.headers['Idempotency-Key']).toBe(refused.headers['Idempotency-Key']);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('folds the edits queued behind a refused save into its correction', async () => {
    await saveNewPropertyOffline('1 Spruce St, Scranton');
    await pressButton('Edit property');
    await fillField('Address', '2 Spruce St, Scranton');
    await fillField('Brief', 'Weekend turnovers.');
    await pressButton('Save');
    api.refuse('POST /properties', OUTSIDE_REFUSAL);
    await setIsOnline(true);
    serveProperties();

    await pressButton('Review and fix');
    await fillField('Address', PIKE_ADDRESS);
    await pressButton('Save');

    expect(api.listBodies('POST /properties')[1]).toMatchObject({
      addressLine: PIKE_ADDRESS,
      brief: 'Weekend turnovers.',
    });
    expect(api.listBodies('PATCH /properties/{id}')).toEqual([]);
  });
});

describe('deleting a new property as the connection returns', () => {
  beforeEach(async () => {
    await openNewPropertyEditor();
    await setIsOnline(false);
    await fillField('Address', '12 Birch Ln, Milford, PA 18337');
    await pressButton('Save');
    await pressButton('Delete property');
  });

  it('deletes it on the server once its creation has been sent', async () => {
    await setIsOnline(true);

    await pressDialogButton('Delete property');

    expect(api.listRequests('DELETE /properties/{id}')).toHaveLength(1);
  });

  it('is refused while its creation is being sent', async () => {
    api.deferResponse('POST /properties');
    await setIsOnline(true);

    await pressDialogButton('Delete property');

    expect(screen.getByText(/^This property is being saved/)).toBeOnTheScreen();
  });
});
