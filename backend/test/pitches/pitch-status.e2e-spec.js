import { randomUUID } from 'node:crypto';
import { createConversation, createOwner, createSeekingProperty } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin, updateRow } from '../support/database';
import { createParties, listNotifications, sendPitch, setPitchStatus } from './pitch-requests';

async function listStatuses(tableName) {
  const rows = await queryAsAdmin(`SELECT status FROM ${tableName} ORDER BY status`);
  return rows.map((row) => row.status);
}

describe('PUT /pitches/:id/status', () => {
  it.each([
    ['owner', 'read', ['declined', 'accepted']],
    ['owner', 'declined', []],
    ['owner', 'accepted', []],
    ['cohost', 'withdrawn', []],
  ])('lets the %s set %s', async (role, status, availableActions) => {
    const conversation = await createConversation();

    const response = await setPitchStatus(conversation[role], conversation.pitch, status);

    expect(response.body).toMatchObject({ status, availableActions });
  });

  it.each([
    ['cohost', 'read'],
    ['cohost', 'declined'],
    ['cohost', 'accepted'],
    ['owner', 'withdrawn'],
  ])('does not let the %s set %s', async (role, status) => {
    const conversation = await createConversation();

    await setPitchStatus(conversation[role], conversation.pitch, status).expect(403);

    expect(await listStatuses('pitches')).toEqual(['sent']);
  });

  it.each([
    ['declined', 'accepted'],
    ['withdrawn', 'accepted'],
    ['closed', 'read'],
    ['accepted', 'declined'],
  ])('refuses to change %s to %s', async (sourceStatus, status) => {
    const { owner, pitch } = await createConversation({ pitch: { status: sourceStatus } });

    const response = await setPitchStatus(owner, pitch, status);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'INVALID_STATUS_TRANSITION' });
  });

  it('answers for another owner’s pitch as for an unknown id', async () => {
    const { pitch } = await createConversation();
    const otherOwner = await createOwner();
    const expected = await setPitchStatus(otherOwner, { id: randomUUID() }, 'read').expect(404);

    const response = await setPitchStatus(otherOwner, pitch, 'read');

    expect(response.body).toEqual(expected.body);
  });

  it.each(['accepted', 'declined'])('notifies the co-host once when %s twice', async (status) => {
    const { id, owner, cohost, pitch } = await createConversation();

    await setPitchStatus(owner, pitch, status).expect(200);
    await setPitchStatus(owner, pitch, status).expect(200);

    expect(await listNotifications(cohost)).toEqual([
      { kind: 'pitch', title: `Pitch ${status}`, path: `/conversations/${id}` },
    ]);
  });
});

describe('accepting a pitch', () => {
  it('marks the property matched and closes only its other pitches', async () => {
    const { owner, property, pitch } = await createConversation();
    await createConversation({ property });
    await createConversation({ property: await createSeekingProperty({ owner }) });

    await setPitchStatus(owner, pitch, 'accepted');

    expect(await listStatuses('pitches')).toEqual(['accepted', 'closed', 'sent']);
    expect(await listStatuses('properties')).toEqual(['matched', 'seeking']);
  });

  it('leaves one winner after two concurrent acceptances', async () => {
    const { owner, property, pitch } = await createConversation();
    const { pitch: otherPitch } = await createConversation({ property });

    const responses = await Promise.all([
      setPitchStatus(owner, pitch, 'accepted'),
      setPitchStatus(owner, otherPitch, 'accepted'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
    expect(await listStatuses('pitches')).toEqual(['accepted', 'closed']);
  });

  it('reveals and shares nothing', async () => {
    const { owner, pitch } = await createConversation({
      property: await createSeekingProperty({ isPrivate: true }),
    });

    await setPitchStatus(owner, pitch, 'accepted').expect(200);

    const [row] = await queryAsAdmin(
      `SELECT is_private, revealed_to_cohost_id, owner_shares_contact, cohost_shares_contact
       FROM properties JOIN conversations ON conversations.property_id = properties.id`,
    );
    expect(row).toEqual({
      isPrivate: true,
      revealedToCohostId: null,
      ownerSharesContact: false,
      cohostSharesContact: false,
    });
  });

  it('is refused while the search is paused, and the pitch stays open', async () => {
    const { owner, propertyId, pitch } = await createConversation();
    await updateRow('properties', propertyId, { status: 'paused' });

    const response = await setPitchStatus(owner, pitch, 'accepted');

    expect(response.body.code).toBe('PROPERTY_NOT_SEEKING');
    expect(await listStatuses('pitches')).toEqual(['sent']);
  });
});

describe('the owner’s new-pitch notification', () => {
  const listUnreadNotifications = async (owner) =>
    (await createApiClient(owner).get('/notifications')).body.items;

  it.each([
    ['owner', 'accepted'],
    ['cohost', 'withdrawn'],
  ])('is no longer unread once the %s sets %s', async (role, status) => {
    const parties = await createParties();
    const { body: pitch } = await sendPitch(parties);

    await setPitchStatus(parties[role], pitch, status).expect(200);

    expect(await listUnreadNotifications(parties.owner)).toEqual([]);
  });

  it('stays unread while another pitch is unread', async () => {
    const parties = await createParties();
    await sendPitch(parties);
    const { pitch: otherPitch } = await createConversation({ property: parties.property });

    await setPitchStatus(parties.owner, otherPitch, 'read').expect(200);

    expect(await listUnreadNotifications(parties.owner)).toHaveLength(1);
  });
});
