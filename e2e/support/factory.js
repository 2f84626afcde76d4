import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { createApiClient, createSession } from './api-client';
import { grantStaff } from './npm-scripts';

export const PHOTO_PATH = path.join(__dirname, '../../mobile/assets/icon.png');

export const PROPERTY = {
  title: 'Hemlock Hideaway',
  addressLine: '412 Sawkill Road, Milford, PA 18337',
  bedrooms: 3,
  baths: 2,
  sleeps: 8,
  tier: 'premium',
  brief: 'We need dependable turnovers on weekends.',
  servicesNeeded: ['cleaning'],
  isPrivate: true,
};

const TERMS = { services: ['cleaning'], feeModel: 'percent', feeValue: 18 };
const PROFILE = {
  ...TERMS,
  experienceYears: 4,
  townIds: ['milford'],
  capacityCurrent: 2,
  capacityMax: 6,
};
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function createSeekingProperty(owner, overrides) {
  const { id } = await owner.api.post('/properties', { ...PROPERTY, ...overrides });
  return owner.api.put(`/properties/${id}/status`, { status: 'seeking' });
}

async function addPropertyPhoto(owner, property) {
  const body = new FormData();
  body.append('file', await openAsBlob(PHOTO_PATH));
  await owner.api.post(`/properties/${property.id}/photos`, body);
}

/** Returns the path of the pitch's conversation, which is the same in the app and the API. */
async function sendPitch(cohost, property) {
  const { conversationId } = await cohost.api.post('/pitches', {
    ...TERMS,
    propertyId: property.id,
    body: 'We live ten minutes away and would love to help.',
    availableFrom: new Date(Date.now() + WEEK_MS).toISOString().slice(0, 10),
  });
  return `/conversations/${conversationId}`;
}

export function createFactory(deployment) {
  let staffAccount;

  async function createAccount(displayName, role) {
    const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@example.com`;
    const { token } = await createSession(deployment, email);
    const api = createApiClient(deployment, token);
    const user = await api.patch('/me', { displayName, roles: [role] });
    return { email, api, session: { token, user } };
  }

  const createOwner = (displayName = 'Dana Whitlock') => createAccount(displayName, 'owner');

  async function getStaff() {
    if (!staffAccount) {
      staffAccount = await createOwner('Sam Okafor');
      await grantStaff(deployment.databaseUrl, staffAccount.email);
      staffAccount.session.user = await staffAccount.api.get('/me');
    }
    return staffAccount;
  }

  async function createPendingCohost(businessName) {
    const account = await createAccount(businessName, 'cohost');
    await account.api.patch('/me/cohost-profile', { ...PROFILE, businessName });
    const { id } = await account.api.post('/me/cohost-profile/submit');
    return { ...account, id, businessName };
  }

  async function createApprovedCohost(businessName = 'Laurel Ridge Hosting') {
    const [cohost, staff] = await Promise.all([createPendingCohost(businessName), getStaff()]);
    const { version } = await staff.api.get(`/staff/cohosts/${cohost.id}`);
    await staff.api.post(`/staff/profiles/${cohost.id}/decision`, { version, status: 'approved' });
    return cohost;
  }

  /** A private property, and an approved co-host who has pitched it. */
  async function createConversation() {
    const [owner, cohost] = await Promise.all([createOwner(), createApprovedCohost()]);
    const property = await createSeekingProperty(owner);
    return { owner, cohost, property, conversationPath: await sendPitch(cohost, property) };
  }

  return {
    addPropertyPhoto,
    createApprovedCohost,
    createConversation,
    createOwner,
    createPendingCohost,
    createSeekingProperty,
    getStaff,
    sendPitch,
  };
}
