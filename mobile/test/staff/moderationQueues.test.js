import { fireEvent, screen } from '@testing-library/react-native';
import { api, runAndSettle } from '../support/appHarness';
import { buildFixture } from '../support/fixtures';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/userActions';
import {
  buildAccount,
  launchAsStaff,
  reconnectDevice,
  respondWithItems,
  respondWithQueue,
} from './staffHarness';

async function openQueue(queueName, items) {
  respondWithQueue(queueName, items);
  await launchAsStaff();
  await pressControl('radio', new RegExp(queueName, 'i'));
}

describe('the claims queue', () => {
  const [firstClaim, secondClaim] = ['Ana Ruiz', 'Ben Cole'].map((name) =>
    buildFixture('PendingClaimDto', { claimant: buildAccount(name), version: 1, canDecide: true }),
  );
  const listing = buildFixture('StaffClaimDto', { title: 'Birch Cabin' });
  const rivalClaims = [
    { ...listing, ...firstClaim, rivals: [secondClaim] },
    { ...listing, ...secondClaim, rivals: [firstClaim] },
  ];

  it('shows rival claims as one item', async () => {
    await openQueue('claims', rivalClaims);

    expect(screen.getAllByText('Birch Cabin')).toHaveLength(1);
    expect(screen.getAllByRole('button', { name: 'Approve' })).toHaveLength(2);
  });

  it('approves the chosen rival after naming the claim that it rejects', async () => {
    await openQueue('claims', rivalClaims);

    await runAndSettle(() => {
      fireEvent.press(screen.getAllByRole('button', { name: 'Approve' })[1]);
    });
    expect(screen.getByText('The claim by Ana Ruiz is rejected.')).toBeOnTheScreen();
    await pressDialogButton('Approve claim');

    expect(api.listRequests('POST /staff/claims/{id}/decision')).toMatchObject([
      { path: `/staff/claims/${secondClaim.id}/decision`, body: { status: 'approved' } },
    ]);
  });

  it('flags a rival that arrives while the property is open', async () => {
    await openQueue('claims', [{ ...listing, ...firstClaim }]);

    respondWithQueue('claims', rivalClaims);
    await reconnectDevice();

    expect(await screen.findByText('This changed after you opened it')).toBeOnTheScreen();
  });
});

describe('the reviews queue', () => {
  const DECISION_ROUTE = 'POST /staff/reviews/{id}/decision';
  const review = buildFixture('StaffReviewDto', { rating: 2, version: 2, canDecide: true });

  it('does not reject without a policy reason', async () => {
    await openQueue('reviews', [review]);

    await pressButton('Reject');
    await fillField('Your own words', 'Too harsh.');
    await pressButton('Reject review');

    expect(screen.getByText('Choose one.')).toBeOnTheScreen();
    expect(api.listBodies(DECISION_ROUTE)).toEqual([]);
  });

  it('rejects with the text of the policy', async () => {
    await openQueue('reviews', [review]);

    await pressButton('Reject');
    await pressControl('radio', 'Advertising');
    await pressButton('Reject review');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([
      { status: 'rejected', version: 2, reason: 'Reviews can’t promote another business.' },
    ]);
  });
});

describe('the reports queue', () => {
  const DECISION_ROUTE = 'POST /staff/reports/{id}/decision';
  const report = buildFixture('StaffReportDto', {
    targetType: 'conversation',
    availableActions: ['warn', 'suspend_cohost'],
    version: 1,
    canDecide: true,
  });

  it('offers only the available actions', async () => {
    await openQueue('reports', [{ ...report, availableActions: ['warn'] }]);

    expect(screen.getByRole('button', { name: 'Send a warning' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Suspend co-host' })).toBeNull();
  });

  it('upholds a report with the chosen action', async () => {
    await openQueue('reports', [report]);

    await pressButton('Suspend co-host');
    await fillField('Your own words', 'Repeated threats.');
    await pressButton('Suspend');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([
      { status: 'approved', action: 'suspend_cohost', reason: 'Repeated threats.', version: 1 },
    ]);
  });

  it('dismisses a report without an action', async () => {
    await openQueue('reports', [report]);

    await pressButton('Dismiss');
    await fillField('Your own words', 'An ordinary pitch.');
    await pressButton('Dismiss report');

    expect(api.listBodies(DECISION_ROUTE)).toEqual([
      { status: 'rejected', reason: 'An ordinary pitch.', version: 1 },
    ]);
  });

  it('shows the reported conversation oldest first', async () => {
    const messages = ['Message 2', 'Message 1'].map((body) =>
      buildFixture('ReportedMessageDto', { body }),
    );
    respondWithItems('GET /staff/reports/{id}/messages', messages);
    await openQueue('reports', [report]);

    await pressButton('Read the conversation');

    const elements = await screen.findAllByText(/^Message \d$/);
    expect(elements.map(({ props }) => props.children)).toEqual(['Message 1', 'Message 2']);
  });
});
