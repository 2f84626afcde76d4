import { randomUUID } from 'node:crypto';
import { createJpegBuffer, createOwner, createStaff } from '../factories';
import {
  deletePhoto,
  deleteProperty,
  patchPrivacy,
  patchProperty,
  postPhoto,
  postPrivateCopy,
  putPhotoOrder,
  putStatus,
} from './property-requests';
import { createRevealedConversation } from './reveal-factory';

describe('a write to a property by someone other than its owner', () => {
  it.each([
    ['an edit', (property) => patchProperty(property, { sleeps: 2 })],
    ['a privacy change', (property) => patchPrivacy(property, { isPrivate: false })],
    ['a status change', (property) => putStatus(property, 'closed')],
    ['a private copy', postPrivateCopy],
    ['a deletion', deleteProperty],
    ['a photo upload', async (property) => postPhoto(property, await createJpegBuffer())],
    ['a photo reorder', (property) => putPhotoOrder(property, [])],
    ['a photo deletion', (property) => deletePhoto(property, randomUUID())],
  ])('answers %s as it answers an unknown id', async (description, sendRequest) => {
    const { property, cohost } = await createRevealedConversation();
    const unknownIdResponse = await sendRequest({ ...property, id: randomUUID() });

    for (const caller of [cohost, await createOwner(), await createStaff()]) {
      const response = await sendRequest({ ...property, owner: caller });

      expect(response.status).toBe(403);
      expect(response.body).toEqual(unknownIdResponse.body);
    }
  });
});
