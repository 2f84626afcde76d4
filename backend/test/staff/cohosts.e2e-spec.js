import { randomUUID } from 'node:crypto';
import { createApprovedCohost, createCohost, createUser, VERIFIED_INSURANCE } from '../factories';
import { createStaffClient, getAsStaff } from './staff-requests';

async function patchVerification({ id, version }, changes) {
  const client = await createStaffClient();
  return client.patch(`/staff/cohosts/${id}/verification`).send({ version, ...changes });
}

describe('GET /staff/cohosts', () => {
  it.each(['HOLLOW', "fern's", 'nair priya', 'priya@fern.example'])(
    'finds a draft profile by %j',
    async (search) => {
      const user = await createUser({ displayName: 'Priya Nair', email: 'priya@fern.example' });
      const cohost = await createCohost({ user, businessName: 'Fern’s Hollow' });
      await createApprovedCohost();

      expect((await getAsStaff('cohosts', { search })).items).toMatchObject([{ id: cohost.id }]);
    },
  );

  it.each(['%', 'L_urel', '\\'])('treats %j as text', async (search) => {
    await createApprovedCohost();

    expect((await getAsStaff('cohosts', { search })).items).toEqual([]);
  });

  it('filters by status', async () => {
    const { id } = await createApprovedCohost({ status: 'suspended' });
    await createApprovedCohost();

    expect((await getAsStaff('cohosts', { status: 'suspended' })).items).toMatchObject([{ id }]);
  });
});

describe('GET /staff/cohosts/:id', () => {
  it.each([
    ['approved', { canSuspend: true, canReinstate: false }],
    ['suspended', { canSuspend: false, canReinstate: true }],
  ])('returns the actions for status=%s', async (status, expectedFlags) => {
    const cohost = await createApprovedCohost({ status });

    expect(await getAsStaff(`cohosts/${cohost.id}`)).toMatchObject({
      ...expectedFlags,
      canDecide: false,
      canVerifyInsurance: false,
    });
  });

  it('answers 404 for a nonexistent id', async () => {
    const client = await createStaffClient();

    expect((await client.get(`/staff/cohosts/${randomUUID()}`)).status).toBe(404);
  });
});

describe('PATCH /staff/cohosts/:id/verification', () => {
  it('changes only the flags that it is given', async () => {
    const cohost = await createApprovedCohost(VERIFIED_INSURANCE);

    await patchVerification(cohost, { verified: true });

    expect(await getAsStaff(`cohosts/${cohost.id}`)).toMatchObject({
      verified: true,
      insuranceStatus: 'verified',
    });
  });

  it('logs only the flags that changed', async () => {
    const cohost = await createApprovedCohost(VERIFIED_INSURANCE);

    await patchVerification(cohost, { isInsuranceVerified: false, verified: false });

    expect((await getAsStaff('decisions')).items).toMatchObject([
      { action: 'insurance_unverified' },
    ]);
  });

  it('refuses to verify an expired certificate', async () => {
    const cohost = await createApprovedCohost({
      insurancePhotoId: randomUUID(),
      insuranceExpiresOn: '2020-01-01',
    });

    const response = await patchVerification(cohost, { isInsuranceVerified: true });

    expect(response.body.code).toBe('PROFILE_INCOMPLETE');
  });

  it('refuses a stale version', async () => {
    const cohost = await createApprovedCohost({ version: 2 });

    const response = await patchVerification(cohost, { verified: true, version: 1 });

    expect(response.body.code).toBe('VERSION_CONFLICT');
  });
});
