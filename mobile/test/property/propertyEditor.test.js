import { fireEvent, screen } from '@testing-library/react-native';
import { api, relaunchApp, runAndSettle } from '../support/appHarness';
import { buildCohostSummary } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import {
  buildProperty,
  buildResolution,
  OUTSIDE_REASON,
  OUTSIDE_REFUSAL,
  PIKE_ADDRESS,
} from './propertyFixtures';
import { openNewPropertyEditor, openProperty } from './propertyHarness';

async function openSavedPropertyEditor() {
  await openProperty(buildProperty());
  await pressButton('Edit property');
}

async function reopenNewPropertyEditor() {
  await relaunchApp({ path: '/properties' });
  await pressButton('Add new');
}

describe('the property editor', () => {
  it('acceptance check 2: a Pike County address fills in town and county, as a draft', async () => {
    await openNewPropertyEditor();
    await fillField('Address', PIKE_ADDRESS);
    await screen.findByText('Milford, Pike County');

    await pressButton('Save');

    expect(api.listBodies('POST /properties')).toMatchObject([
      { addressLine: PIKE_ADDRESS, county: 'Pike', lat: 41.32, lng: -74.88 },
    ]);
    expect(screen.getByText('Milford, Pike County')).toBeOnTheScreen();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  it('acceptance check 3: an address outside the four counties blocks the save', async () => {
    await openSavedPropertyEditor();
    api.refuse('POST /addresses/resolve', OUTSIDE_REFUSAL);
    await fillField('Address', '1 Spruce St, Scranton, PA 18503');

    await pressButton('Save');

    expect(screen.getByText(OUTSIDE_REASON)).toBeOnTheScreen();
    expect(api.listBodies('PATCH /properties/{id}')).toEqual([]);
  });

  it('saves the chosen county of a ZIP code that crosses a county line', async () => {
    await openNewPropertyEditor();
    api.respond('POST /addresses/resolve', buildResolution({ counties: ['Pike', 'Wayne'] }));
    await fillField('Address', '5 Main Ave, 18428');
    await screen.findByRole('radio', { name: 'Pike County', checked: true });

    await pressControl('radio', 'Wayne County');
    await pressButton('Save');

    expect(api.listBodies('POST /properties')).toMatchObject([{ county: 'Wayne' }]);
  });

  it('asks for the county when Save comes before the lookup has answered', async () => {
    await openNewPropertyEditor();
    let resolveLookup;
    const lookup = new Promise((resolve) => (resolveLookup = resolve));
    api.respond('POST /addresses/resolve', () => lookup);
    await fillField('Address', '5 Main Ave, 18428');

    await pressButton('Save');
    await runAndSettle(() => resolveLookup(buildResolution({ counties: ['Pike', 'Wayne'] })));

    expect(screen.getByText('Check the county before you save.')).toBeOnTheScreen();
    expect(api.listBodies('POST /properties')).toEqual([]);
  });

  it('blocks the save when the owner chooses another county', async () => {
    await openNewPropertyEditor();
    api.respond('POST /addresses/resolve', buildResolution({ mayBeOutsideRegion: true }));
    await fillField('Address', PIKE_ADDRESS);

    await pressControl('radio', 'Another county');
    await pressButton('Save');

    expect(screen.getByText(OUTSIDE_REASON)).toBeOnTheScreen();
    expect(api.listBodies('POST /properties')).toEqual([]);
  });

  it('shows the notice of a resolved address', async () => {
    await openNewPropertyEditor();
    api.respond('POST /addresses/resolve', buildResolution({ notice: 'Listed in Milford.' }));

    await fillField('Address', PIKE_ADDRESS);

    expect(await screen.findByText('Listed in Milford.')).toBeOnTheScreen();
  });

  it('sends only the point after the marker is dragged', async () => {
    await openSavedPropertyEditor();
    const nativeEvent = { coordinate: { latitude: 41.35, longitude: -74.85 } };

    await runAndSettle(() =>
      fireEvent(screen.UNSAFE_getByProps({ draggable: true }), 'dragEnd', { nativeEvent }),
    );
    await pressButton('Save');

    expect(api.listBodies('PATCH /properties/{id}')).toEqual([{ lat: 41.35, lng: -74.85 }]);
  });

  it('creates a private property with its hidden list in one request', async () => {
    const cohost = buildCohostSummary();
    api.respond('GET /cohosts', { items: [cohost], nextCursor: null });
    await openNewPropertyEditor();
    await fillField('Address', PIKE_ADDRESS);

    await pressControl('switch', 'Private search');
    await pressControl('radio', 'County only');
    await pressButton('Add a co-host to hide from');
    await pressButton('Hide from Laurel Ridge Hosts');
    await pressButton('Save');

    expect(api.listBodies('POST /properties')).toMatchObject([
      { isPrivate: true, locationPrecision: 'county', hiddenCohostIds: [cohost.id] },
    ]);
  });

  it('asks before discarding typed text', async () => {
    await openNewPropertyEditor();

    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('restores typed text after the app is killed', async () => {
    await openNewPropertyEditor();
    await fillField('Brief', 'We need steadier turnovers.');

    await reopenNewPropertyEditor();

    expect(screen.getByLabelText('Brief')).toHaveDisplayValue('We need steadier turnovers.');
  });

  it('does not restore text that the owner discarded', async () => {
    await openNewPropertyEditor();
    await fillField('Brief', 'We need steadier turnovers.');
    await pressButton('Go back');
    await pressDialogButton('Discard');

    await reopenNewPropertyEditor();

    expect(screen.getByLabelText('Brief')).toHaveDisplayValue('');
  });

  it('starts the next new property empty after a save', async () => {
    await openNewPropertyEditor();
    await fillField('Address', PIKE_ADDRESS);
    await pressButton('Save');
    api.respond('GET /properties', { items: [], nextCursor: null });

    await reopenNewPropertyEditor();

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
  });
});
