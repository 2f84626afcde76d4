import { screen } from '@testing-library/react-native';
import { formatIsoDate } from '../../src/utils/formatDate';
import { api, readDeviceStorage, relaunchApp, setIsOnline } from '../support/appHarness';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import { buildLead, buildPitch } from './leadFixtures';
import { launchWithLeads } from './leadRoutes';

const ROUTE = 'POST /pitches';
const CONTACT_REFUSAL = {
  code: 'TEXT_HAS_CONTACT_DETAILS',
  fieldErrors: [
    { field: 'body', reason: 'Remove the phone number.', markedTexts: ['570-555-0142'] },
  ],
};

const getText = () => screen.getByLabelText('Your pitch').props.value;

async function openBuilder(lead = buildLead()) {
  const path = `/pitches/new?propertyId=${lead.propertyId}`;
  await launchWithLeads([lead], { path });
  return path;
}

async function continueToText() {
  await pressButton('Continue');
  await pressButton('Continue');
}

async function writeText(editText) {
  const path = await openBuilder();
  await continueToText();
  await fillField('Your pitch', editText(getText()));
  return path;
}

async function changeFee(text) {
  await pressButton('Edit terms');
  await fillField('Your fee', text);
  await pressButton('Continue');
}

describe('the pitch builder', () => {
  it('sends a prefilled pitch for the chosen lead without any typing', async () => {
    const lead = buildLead();
    await launchWithLeads([lead], {
      path: '/pitches/new',
      profile: { services: ['cleaning', 'pricing'] },
    });

    await pressButton(/Lakeside A-frame/);
    await continueToText();
    await pressButton('Send pitch');

    expect(api.listBodies(ROUTE)).toMatchObject([
      {
        propertyId: lead.propertyId,
        body: expect.stringContaining('Our fee is 18% of booking revenue.'),
        services: ['cleaning'],
        feeModel: 'percent',
        feeValue: 18,
        availableFrom: formatIsoDate(new Date()),
      },
    ]);
  });

  it('says why a lead cannot be pitched', async () => {
    await openBuilder(
      buildLead({ canPitch: false, pitchRefusalReason: 'You blocked this owner.' }),
    );

    expect(screen.getByText('You blocked this owner.')).toBeOnTheScreen();
  });

  it('asks for a new amount when the fee model changes', async () => {
    await openBuilder();
    await pressButton('Continue');

    await pressControl('radio', 'Monthly');
    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: 'This is required.' })).toBeOnTheScreen();
  });

  it('keeps the edits and updates the fee when the terms change', async () => {
    await writeText((text) => `${text} We live five minutes away.`);
    const expectedText = getText().replace('18%', '20%');

    await changeFee('20%');

    expect(getText()).toBe(expectedText);
  });

  it('asks before sending a reworded fee that the terms have outdated', async () => {
    await writeText(() => 'We take eighteen percent.');
    await changeFee('20');

    await pressButton('Send pitch');
    await pressDialogButton('Keep editing');

    expect(api.listBodies(ROUTE)).toEqual([]);
    expect(screen.getByText(/It should now say: “Our fee is 20%/)).toBeOnTheScreen();
  });

  it('resumes a draft after a restart', async () => {
    const path = await writeText(() => 'My own words.');

    await relaunchApp({ path });

    expect(getText()).toBe('My own words.');
  });

  it('deletes a discarded draft from the device', async () => {
    await writeText(() => 'My own words.');

    await pressButton('Discard pitch');
    await pressDialogButton('Discard');

    expect(await readDeviceStorage()).not.toContain('My own words.');
  });

  it('keeps the text and shows why the server refused it', async () => {
    await writeText(() => 'Call 570-555-0142');
    api.refuse(ROUTE, CONTACT_REFUSAL);

    await pressButton('Send pitch');

    expect(screen.getByRole('alert', { name: 'Remove the phone number.' })).toBeOnTheScreen();
    expect(getText()).toBe('Call 570-555-0142');
  });
});

describe('a pitch written offline', () => {
  async function queuePitch(text) {
    await launchWithLeads([buildLead()]);
    await setIsOnline(false);
    await pressButton(/1 of 2 services match/);
    await pressButton('Send a pitch');
    await continueToText();
    await fillField('Your pitch', text);
    await pressButton('Send pitch');
  }

  it('shows as queued', async () => {
    await queuePitch('My own words.');

    expect(screen.getByText(/Your pitch is queued/)).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    await queuePitch('My own words.');

    await setIsOnline(true);

    expect(await screen.findByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
    expect(api.listBodies(ROUTE)).toMatchObject([{ body: 'My own words.' }]);
  });

  it('stays on the device when it is resent unchanged and refused again', async () => {
    await queuePitch('Call 570-555-0142');
    api.refuse(ROUTE, CONTACT_REFUSAL);
    await setIsOnline(true);

    await pressButton('Fix your pitch');
    await pressButton('Send pitch');
    await pressButton('Close');
    await pressButton('Continue pitch');

    expect(getText()).toBe('Call 570-555-0142');
  });

  it('is replaced by its correction after a later refusal', async () => {
    await queuePitch('Call 570-555-0142');
    api.refuse(ROUTE, CONTACT_REFUSAL);
    await setIsOnline(true);
    api.respond(ROUTE, buildPitch());

    await pressButton('Fix your pitch');
    await fillField('Your pitch', getText().replace('570-555-0142', 'us'));
    await pressButton('Send pitch');

    expect(api.listBodies(ROUTE).at(-1).body).toBe('Call us');
    expect(await readDeviceStorage()).not.toContain('570-555-0142');
  });
});
