import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { DateInput } from '../../src/platform/DateInput';
import {
  api,
  launchApp,
  relaunchApp,
  runAndSettle,
  setIsOnline,
  waitUntilStored,
} from '../support/appHarness';
import { buildCohostUser } from '../support/fixtures';
import { pressButton, pressControl } from '../support/userActions';
import { buildEndedLead, buildLead } from './leadFixtures';
import { launchWithLeads } from './leadRoutes';

const UPDATE_ROUTE = 'PATCH /leads/{propertyId}';
const DETAILS_BUTTON = 'Score and stage: Lakeside A-frame';
const REMINDER_BUTTON = 'Reminder: Lakeside A-frame';

const getMorning = (dayOffset) =>
  dayjs().add(dayOffset, 'day').hour(9).startOf('hour').toISOString();

async function changeStage(label) {
  await pressButton(DETAILS_BUTTON);
  await pressControl('radio', label);
}

async function pickReminderTime(time) {
  await pressButton(REMINDER_BUTTON);
  await runAndSettle(() => screen.UNSAFE_getByType(DateInput).props.onChange(new Date(time)));
  await pressButton('Set reminder');
}

describe('the leads desk', () => {
  it('is locked for an unapproved co-host, and requests no leads', async () => {
    await launchApp({ user: buildCohostUser({ cohostStatus: 'pending' }), path: '/leads' });

    expect(screen.queryByRole('radio', { name: /^All/ })).toBeNull();
    expect(api.requests.filter(({ path }) => path.startsWith('/leads'))).toEqual([]);
  });

  it('shows only the leads of the selected stage', async () => {
    await launchWithLeads([
      buildLead(),
      buildLead({ stage: 'won', card: { title: 'Creekside Cottage' } }),
    ]);

    await pressControl('radio', 'Won 1');

    expect(screen.getByText('Creekside Cottage')).toBeOnTheScreen();
    expect(screen.queryByText('Lakeside A-frame')).toBeNull();
  });

  it('breaks a score into its four factors', async () => {
    await launchWithLeads([buildLead()]);

    await pressButton(DETAILS_BUTTON);

    expect(screen.getAllByLabelText(/ points\. /).map(({ props }) => props['aria-label'])).toEqual([
      'Location: 40 of 40 points. You work in Milford',
      'Services: 20 of 40 points. You offer 1 of 2 needed',
      'Capacity: 10 of 10 points. You have room for a home',
      'Insurance: 0 of 10 points. Not verified yet',
    ]);
  });

  it('shows an offline stage change under its new stage', async () => {
    await launchWithLeads([buildLead()]);
    await setIsOnline(false);

    await changeStage('In talks');
    await pressControl('radio', 'In talks 1');

    expect(screen.getByText('Lakeside A-frame')).toBeOnTheScreen();
  });

  it('sends a queued stage change on reconnection and counts it once', async () => {
    await launchWithLeads([buildLead()]);
    await setIsOnline(false);
    await changeStage('Won');

    await setIsOnline(true);

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([{ stage: 'won' }]);
    expect(screen.getByRole('radio', { name: 'Won 1' })).toBeOnTheScreen();
  });

  it('reverts a change that the server refuses', async () => {
    await launchWithLeads([buildLead()]);
    api.refuse(UPDATE_ROUTE, { code: 'LEAD_CLOSED' });

    await changeStage('Won');

    expect(screen.getByRole('radio', { name: 'New 1' })).toBeOnTheScreen();
  });

  it('offers only Lost as the next stage of an ended search', async () => {
    await launchWithLeads([buildEndedLead({ stage: 'pitched' })]);

    await pressButton('Score and stage: This search has ended');

    expect(screen.getByRole('radio', { name: 'Lost' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /^(New|In talks|Won)$/ })).toBeNull();
  });
});

describe('a reminder', () => {
  afterEach(() => jest.useRealTimers());

  it('is set from a preset through the swipe action', async () => {
    await launchWithLeads([buildLead()]);

    await runAndSettle(() =>
      fireEvent.press(screen.getByText('Remind', { includeHiddenElements: true })),
    );
    await pressButton(/^Tomorrow morning/);

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([{ remindAt: getMorning(1) }]);
  });

  it('is set from the date and time picker', async () => {
    await launchWithLeads([buildLead()]);

    await pickReminderTime(getMorning(20));

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([{ remindAt: getMorning(20) }]);
  });

  it('is refused for a time that has passed', async () => {
    await launchWithLeads([buildLead()]);

    await pickReminderTime(getMorning(-1));

    expect(screen.getByRole('alert', { name: /That time has passed/ })).toBeOnTheScreen();
    expect(api.listBodies(UPDATE_ROUTE)).toEqual([]);
  });

  it('is cleared from its sheet', async () => {
    await launchWithLeads([buildLead({ remindAt: getMorning(1) })]);

    await pressButton(REMINDER_BUTTON);
    await pressButton('Clear reminder');

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([{ remindAt: null }]);
  });

  it('survives a restart while it is queued', async () => {
    await launchWithLeads([buildLead()]);
    await waitUntilStored('Lakeside A-frame');
    await setIsOnline(false);
    await pressButton(REMINDER_BUTTON);
    await pressButton(/^Tomorrow morning/);

    await relaunchApp({ path: '/leads' });

    expect(screen.getByText('Follow up tomorrow, 9:00 AM')).toBeOnTheScreen();
  });

  it('puts its lead above better fits when it is due', async () => {
    const dueLead = buildLead({ remindAt: getMorning(-1), card: { title: 'Creekside Cottage' } });

    await launchWithLeads([buildLead(), dueLead]);

    const titles = screen.getAllByText(/A-frame|Cottage/).map(({ props }) => props.children);
    expect(titles).toEqual(['Creekside Cottage', 'Lakeside A-frame']);
    expect(screen.getByText('Due yesterday, 9:00 AM')).toBeOnTheScreen();
  });

  it('is found on a later page of reminders', async () => {
    api.respond('GET /leads/reminders', ({ params }) => ({
      items: [buildLead({ remindAt: getMorning(params.cursor ? -1 : -2) })],
      nextCursor: params.cursor ? null : 'cursor-1',
    }));

    await launchApp({ user: buildCohostUser(), path: '/leads' });

    expect(screen.getAllByRole('button', { name: 'Done' })).toHaveLength(2);
  });

  it('falls due on an open desk without a connection', async () => {
    await launchWithLeads([buildLead()]);
    await setIsOnline(false);
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['queueMicrotask', 'nextTick'] });
    await pickReminderTime(Date.now() + 60_000);
    expect(screen.queryByText('Time to follow up')).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Time to follow up')).toBeOnTheScreen();
  });

  it('is cleared by Done even after the search has ended', async () => {
    await launchWithLeads([buildEndedLead({ remindAt: getMorning(-1) })]);

    await pressButton('Done');

    expect(api.listBodies(UPDATE_ROUTE)).toEqual([{ remindAt: null }]);
    expect(screen.queryByText('Time to follow up')).toBeNull();
  });
});
