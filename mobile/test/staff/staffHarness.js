import { api, launchApp, setIsOnline } from '../support/appHarness';
import { buildFixture, buildOwner } from '../support/fixtures';

export const launchAsStaff = (path = '/staff') =>
  launchApp({ user: buildOwner({ isStaff: true }), path });

export const respondWithItems = (route, items, page) =>
  api.respond(route, { items, nextCursor: null, ...page });

export function respondWithQueue(queueName, items) {
  const counts = buildFixture('QueueCountsDto', { [queueName]: items.length });
  respondWithItems(`GET /staff/${queueName}`, items, { counts });
}

/** Causes a background refetch, as a returning connection does. */
export async function reconnectDevice() {
  await setIsOnline(false);
  await setIsOnline(true);
}

export const buildAccount = (name) => buildFixture('StaffAccountDto', { name });

export const buildStaffProfile = (overrides) =>
  buildFixture('StaffProfileDto', {
    businessName: 'Blue Mountain Stays',
    about: 'We look after lake homes.',
    status: 'pending',
    version: 3,
    submittedAt: new Date().toISOString(),
    townIds: ['milford'],
    services: ['cleaning'],
    insurance: buildFixture('InsuranceDto'),
    insuranceStatus: 'reported',
    references: [{ name: 'Pat Ortiz', relation: 'Current client', contact: 'pat@example.com' }],
    account: buildAccount('Marcus Bell'),
    canDecide: true,
    canVerifyInsurance: true,
    canVerifyRatings: true,
    ...overrides,
  });
