import { randomUUID } from 'node:crypto';
import { createOwner, createProperty, createUnclaimedProperty } from '../factories';
import { createClaim } from '../staff/moderation-factories';
import { createApiClient } from '../support/api-client';

const postClaim = (account, propertyId, note = 'The deed is in my name.') =>
  createApiClient(account).post('/claims').send({ propertyId, note });

describe('POST /claims', () => {
  it('creates a pending claim', async () => {
    const { id, addressLine } = await createUnclaimedProperty();

    const response = await postClaim(await createOwner(), id).expect(201);

    expect(response.body).toMatchObject({ propertyId: id, addressLine, status: 'pending' });
  });

  it('keeps the property locked while the claim is pending', async () => {
    const owner = await createOwner();
    const property = await createUnclaimedProperty();
    await postClaim(owner, property.id).expect(201);

    const response = await createApiClient(owner).get(`/properties/${property.id}`);

    expect(response.status).toBe(403);
  });

  it('accepts a rival claim', async () => {
    const { propertyId } = await createClaim();

    const response = await postClaim(await createOwner(), propertyId);

    expect(response.body.status).toBe('pending');
  });

  it('refuses a second pending claim by the same user', async () => {
    const { claimant, propertyId } = await createClaim();

    const response = await postClaim(claimant, propertyId);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'CLAIM_ALREADY_PENDING' });
  });

  it('accepts a new claim after a rejection', async () => {
    const { claimant, propertyId } = await createClaim({ status: 'rejected' });

    expect((await postClaim(claimant, propertyId)).status).toBe(201);
  });

  it('answers for an owned property as for a nonexistent one', async () => {
    const owner = await createOwner();

    const response = await postClaim(owner, (await createProperty()).id).expect(403);

    expect(response.body).toEqual((await postClaim(owner, randomUUID())).body);
  });

  it('requires a note', async () => {
    const property = await createUnclaimedProperty();

    const response = await postClaim(await createOwner(), property.id, '  ');

    expect(response.body.fieldErrors).toMatchObject([{ field: 'note' }]);
  });
});

describe('GET /claims', () => {
  it('lists the caller’s claims only, newest first', async () => {
    const olderClaim = await createClaim({ submittedAt: '2026-01-01' });
    const newerClaim = await createClaim({ claimant: olderClaim.claimant });
    await createClaim({ property: olderClaim.property });

    const response = await createApiClient(olderClaim.claimant).get('/claims');

    expect(response.body.items).toMatchObject([{ id: newerClaim.id }, { id: olderClaim.id }]);
  });
});
