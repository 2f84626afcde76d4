import { randomUUID } from 'node:crypto';
import { SessionsService } from '../../src/auth/sessions.service';
import { insertRow } from '../support/database';
import { testContext } from '../support/test-server';

/** Returns the user's row with `userId` and a session `token`. */
export async function createUser(overrides) {
  const user = await insertRow('users', {
    email: `${randomUUID()}@example.com`,
    displayName: 'Dana Whitfield',
    roles: ['owner'],
    ...overrides,
  });
  const token = await testContext.server.app.get(SessionsService).createSession(user.id);
  return { ...user, userId: user.id, token };
}

export const createOwner = createUser;

export const createStaff = (overrides) =>
  createUser({ displayName: 'Sam Okafor', isStaff: true, ...overrides });

/**
 * Returns a complete draft profile's row with its `user` and `token`. `id` is the profile's id.
 */
export async function createCohost({ user, ...overrides } = {}) {
  const account = user ?? (await createUser({ displayName: 'Marcus Bell', roles: ['cohost'] }));
  const profile = await insertRow('cohost_profiles', {
    userId: account.id,
    businessName: 'Laurel Ridge Hosts',
    experienceYears: 6,
    townIds: ['milford'],
    services: ['cleaning', 'guest_comms'],
    feeModel: 'percent',
    feeValue: 18,
    capacityCurrent: 9,
    capacityMax: 12,
    ...overrides,
  });
  return { ...profile, user: account, token: account.token };
}

export const createPendingCohost = (overrides) =>
  createCohost({ status: 'pending', submittedAt: new Date(), ...overrides });

export const createApprovedCohost = ({ businessName = 'Laurel Ridge Hosts', ...overrides } = {}) =>
  createCohost({
    status: 'approved',
    listedAt: new Date(),
    businessName,
    liveBusinessName: businessName,
    ...overrides,
  });

/** Overrides that give a co-host `insuranceStatus: 'verified'`. */
export const VERIFIED_INSURANCE = {
  insurancePhotoId: randomUUID(),
  insuranceExpiresOn: '2099-01-01',
  isInsuranceVerified: true,
};
