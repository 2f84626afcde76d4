import {
  createApprovedCohost,
  createCohost,
  createCohostPhoto,
  createPendingCohost,
  VERIFIED_INSURANCE,
} from '../factories';
import { createApiClient } from '../support/api-client';
import { approveItem, findRow, getAsStaff, REASON, rejectItem } from './staff-requests';

const REFERENCE = { name: 'Ana Ruiz', relation: 'Client since 2022', contact: 'ana@example.com' };

const updateProfile = (cohost, changes) =>
  createApiClient(cohost).patch('/me/cohost-profile').send(changes).expect(200);
const getOwnProfile = async (cohost) =>
  (await createApiClient(cohost).get('/me/cohost-profile')).body;
const getPublicProfile = async ({ id }) => (await createApiClient().get(`/cohosts/${id}`)).body;
const searchTown = async () => (await createApiClient().get('/cohosts?townId=milford')).body.items;
const getQueueItem = async () => (await getAsStaff('profiles')).items[0];

describe('a new profile in the queue', () => {
  it('acceptance check 8: a submitted co-host is absent from search until staff approve', async () => {
    const cohost = await createCohost();
    await createApiClient(cohost).post('/me/cohost-profile/submit');
    expect(await searchTown()).toEqual([]);

    await approveItem('profiles', await getQueueItem());

    expect(await searchTown()).toMatchObject([
      { id: cohost.id, businessName: cohost.businessName },
    ]);
  });

  it('carries a certificate URL that staff can open', async () => {
    const cohost = await createPendingCohost();
    const photo = await createCohostPhoto(cohost);
    await updateProfile(cohost, { insurance: { photoId: photo.id, expiresOn: '2099-01-01' } });

    const response = await createApiClient().get((await getQueueItem()).insurance.photoUrl);

    expect(response.type).toBe('image/jpeg');
  });

  it('carries references with their contacts', async () => {
    await createPendingCohost({ clientReferences: JSON.stringify([REFERENCE]) });

    expect(await getQueueItem()).toMatchObject({ references: [REFERENCE], changes: [] });
  });

  it('is published without the names and contacts of its references', async () => {
    const cohost = await createPendingCohost({ clientReferences: JSON.stringify([REFERENCE]) });

    await approveItem('profiles', cohost);

    const { references } = await getPublicProfile(cohost);
    expect(references).toEqual([{ relation: REFERENCE.relation, contactShared: true }]);
  });

  it('can be verified in the same decision', async () => {
    const cohost = await createPendingCohost({ ...VERIFIED_INSURANCE, isInsuranceVerified: false });

    await approveItem('profiles', cohost, { isInsuranceVerified: true, verified: true });

    expect(await getPublicProfile(cohost)).toMatchObject({
      insuranceStatus: 'verified',
      verified: true,
    });
  });

  it('cannot be approved after an edit that staff have not seen', async () => {
    const cohost = await createPendingCohost();
    const item = await getQueueItem();
    await updateProfile(cohost, { about: 'Added after staff opened the profile.' });

    expect((await approveItem('profiles', item)).body.code).toBe('VERSION_CONFLICT');
  });

  it('shows its co-host the reason for a rejection', async () => {
    const cohost = await createPendingCohost();

    await rejectItem('profiles', cohost);

    expect(await getOwnProfile(cohost)).toMatchObject({ status: 'rejected', rejectReason: REASON });
  });
});

describe('changes to an approved profile', () => {
  let cohost;

  beforeEach(async () => {
    cohost = await createApprovedCohost({ listedAt: '2026-01-01' });
    await updateProfile(cohost, { businessName: 'Fern Hollow Co.' });
  });

  it('show as before and after', async () => {
    const logo = await createCohostPhoto(cohost);
    await updateProfile(cohost, { logoPhotoId: logo.id, references: [REFERENCE] });

    expect((await getQueueItem()).changes).toMatchObject([
      {
        field: 'business_name',
        before: [{ text: 'Laurel Ridge Hosts' }],
        after: [{ text: 'Fern Hollow Co.' }],
      },
      { field: 'logo', before: [], after: [{ photo: { id: logo.id } }] },
      { field: 'references', before: [], after: [{ text: 'Client since 2022 (contact shared)' }] },
    ]);
  });

  it('go live on approval', async () => {
    await approveItem('profiles', await getQueueItem());

    expect((await getPublicProfile(cohost)).businessName).toBe('Fern Hollow Co.');
  });

  it('leave listed_at unchanged on approval', async () => {
    await approveItem('profiles', await getQueueItem());

    expect(await findRow('cohost_profiles', cohost.id)).toMatchObject({
      listedAt: cohost.listedAt,
      submittedAt: null,
    });
  });

  it('leave the approved content live on rejection', async () => {
    await rejectItem('profiles', await getQueueItem());

    expect((await getPublicProfile(cohost)).businessName).toBe('Laurel Ridge Hosts');
    expect(await getOwnProfile(cohost)).toMatchObject({ status: 'approved', rejectReason: REASON });
  });
});
