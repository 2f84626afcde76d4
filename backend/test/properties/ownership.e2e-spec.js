import { randomUUID } from 'node:crypto';
import {
  createJpegBuffer,
  createOwner,
  createProperty,
  createStaff,
  createUnclaimedProperty,
} from '../factories';
import { getAsStaff, listNotifications } from '../staff/staff-requests';
import { createApiClient } from '../support/api-client';
import {
  deletePhoto,
  deleteProperty,
  getProperty,
  patchPrivacy,
  patchProperty,
  postPhoto,
  postPrivateCopy,
  putPhotoOrder,
  putStatus,
} from './property-requests';
import { createRevealedConversation } from './reveal-factory';

const editProperty = (property) => patchProperty(property, { sleeps: 2 });

const OWNER_ONLY_WRITES = [
  ['a privacy change', (property) => patchPrivacy(property, { isPrivate: false })],
  ['a status change', (property) => putStatus(property, 'closed')],
  ['a private copy', postPrivateCopy],
  ['a photo upload', async (property) => postPhoto(property, await createJpegBuffer())],
  ['a photo reorder', (property) => putPhotoOrder(property, [])],
  ['a photo deletion', (property) => deletePhoto(property, randomUUID())],
];

describe('the revealed co-host and another owner', () => {
  it.each([['an edit', editProperty], ['a deletion', deleteProperty], ...OWNER_ONLY_WRITES])(
    'are refused %s as for an unknown id',
    async (description, sendRequest) => {
      const { property, cohost } = await createRevealedConversation();
      const unknownIdResponse = await sendRequest({ ...property, id: randomUUID() });

      for (const caller of [cohost, await createOwner()]) {
        const response = await sendRequest({ ...property, owner: caller });

        expect(response.status).toBe(403);
        expect(response.body).toEqual(unknownIdResponse.body);
      }
    },
  );
});

describe('staff', () => {
  const PROPERTY_KINDS = [
    ['an owner’s', createProperty],
    ['an unclaimed', createUnclaimedProperty],
  ];
  const withStaffCaller = async ({ id }) => ({ id, owner: await createStaff() });

  it.each(PROPERTY_KINDS)('can edit %s property', async (description, createTarget) => {
    const property = await withStaffCaller(await createTarget());

    await patchProperty(property, { sleeps: 2 }).expect(200);

    expect((await getProperty(property)).body.sleeps).toBe(2);
  });

  it.each(PROPERTY_KINDS)('can delete %s property', async (description, createTarget) => {
    const property = await withStaffCaller(await createTarget());

    await deleteProperty(property).expect(204);

    expect((await getProperty(property)).status).toBe(403);
  });

  describe.each([
    ['property_edited', editProperty],
    ['property_deleted', deleteProperty],
  ])('with action=%s on an owner’s property', (action, sendRequest) => {
    it('leave one entry in the decision log', async () => {
      const property = await createProperty();

      await sendRequest(await withStaffCaller(property));

      expect((await getAsStaff('decisions')).items).toMatchObject([
        { action, subjectId: property.id, subjectAccount: { id: property.ownerId } },
      ]);
    });

    it('notify the owner', async () => {
      const property = await createProperty();

      await sendRequest(await withStaffCaller(property));

      expect(await listNotifications(property.owner)).toMatchObject([{ path: '/account' }]);
    });

    it('leave no entry when they are that owner', async () => {
      await sendRequest(await createProperty({ owner: await createStaff() }));

      expect((await getAsStaff('decisions')).items).toEqual([]);
    });
  });

  it('reject the pending claims on a listing by deleting it', async () => {
    const property = await createUnclaimedProperty();
    const claimantClient = createApiClient(await createOwner());
    await claimantClient
      .post('/claims')
      .send({ propertyId: property.id, note: 'The deed has been in my name since 2019.' })
      .expect(201);

    await deleteProperty(await withStaffCaller(property));

    expect((await claimantClient.get('/claims')).body.items).toMatchObject([
      { status: 'rejected' },
    ]);
  });

  it.each(OWNER_ONLY_WRITES)('are refused %s', async (description, sendRequest) => {
    const response = await sendRequest(await withStaffCaller(await createProperty()));

    expect(response.status).toBe(403);
  });
});
