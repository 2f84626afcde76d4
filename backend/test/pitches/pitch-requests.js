import { createApprovedCohost, createSeekingProperty } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';

/** Returns an approved `cohost` and a seeking `property` with its `owner`. By default they match. */
export async function createParties(overrides = {}) {
  const cohost = await createApprovedCohost(overrides.cohost);
  const property = await createSeekingProperty(overrides.property);
  return { cohost, property, owner: property.owner };
}

export const sendPitch = ({ cohost, property }, overrides) =>
  createApiClient(cohost)
    .post('/pitches')
    .send({
      propertyId: property.id,
      body: 'We have two crews within 20 minutes of you.',
      services: ['cleaning'],
      feeModel: 'percent',
      feeValue: 18,
      availableFrom: '2027-02-01',
      ...overrides,
    });

export const setPitchStatus = (account, pitch, status) =>
  createApiClient(account).put(`/pitches/${pitch.id}/status`).send({ status });

export const listNotifications = (user) =>
  queryAsAdmin(
    "SELECT kind, title, path FROM notifications WHERE user_id = $1 AND kind <> 'lead'",
    [user.userId],
  );
