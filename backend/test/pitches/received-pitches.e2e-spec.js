import { randomUUID } from 'node:crypto';
import { createApprovedCohost, createConversation, createSeekingProperty } from '../factories';
import { createApiClient } from '../support/api-client';
import { updateRow } from '../support/database';

async function listPitches(property, { viewer = property.owner, ...query } = {}) {
  const response = await createApiClient(viewer)
    .get(`/properties/${property.id}/pitches`)
    .query(query);
  return response.body;
}

/** Returns the owner's view of one pitch for each item of `termsList`, in the same order. */
async function comparePitches(revenue12m, termsList) {
  const property = await createSeekingProperty({ revenue12m });
  const conversations = await Promise.all(
    termsList.map((pitch) => createConversation({ property, pitch })),
  );
  const { items } = await listPitches(property);
  return conversations.map(({ pitch }) => items.find((item) => item.id === pitch.id));
}

describe('GET /properties/:id/pitches', () => {
  it('gives the facts of the property, even with no pitches', async () => {
    const property = await createSeekingProperty({ revenue12m: 64_000 });

    expect(await listPitches(property)).toMatchObject({
      items: [],
      property: {
        title: 'Hemlock Lodge',
        isSeeking: true,
        revenue12m: 64_000,
        servicesNeeded: ['cleaning', 'guest_comms'],
      },
    });
  });

  it('keeps the pitched fee beside the co-host’s current summary', async () => {
    const { property, cohostId } = await createConversation();
    await updateRow('cohost_profiles', cohostId, { feeValue: 25 });

    const { items } = await listPitches(property);

    expect(items).toMatchObject([
      {
        feeValue: 18,
        availableActions: ['read', 'declined', 'accepted'],
        isCohostListed: true,
        cohost: { id: cohostId, businessName: 'Laurel Ridge Hosts', feeValue: 25 },
      },
    ]);
  });

  it('keeps the summary of a suspended co-host, without the logo', async () => {
    const { property } = await createConversation({
      cohost: await createApprovedCohost({ status: 'suspended', liveLogoPhotoId: randomUUID() }),
    });

    const { items } = await listPitches(property);

    expect(items).toMatchObject([
      { isCohostListed: false, cohost: { businessName: 'Laurel Ridge Hosts', logoUrl: null } },
    ]);
  });

  it('keeps the pitch of a deleted account, without its personal data', async () => {
    const { property, cohost } = await createConversation();
    await createApiClient(cohost).delete('/me').expect(204);

    const { items } = await listPitches(property);

    expect(items).toMatchObject([
      {
        status: 'closed',
        body: '',
        isCohostListed: false,
        cohost: { businessName: 'Deleted account', experienceYears: null },
      },
    ]);
  });

  it('pages open pitches first, newest first', async () => {
    const property = await createSeekingProperty();
    for (const pitch of [
      { body: 'older', createdAt: '2026-06-01T00:00:00Z' },
      { body: 'newer', createdAt: '2026-06-02T00:00:00Z' },
      { body: 'declined', createdAt: '2026-06-03T00:00:00Z', status: 'declined' },
    ]) {
      await createConversation({ property, pitch });
    }

    const firstPage = await listPitches(property, { limit: 1 });
    const secondPage = await listPitches(property, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ body: 'newer' }]);
    expect(secondPage.items).toMatchObject([{ body: 'older' }, { body: 'declined' }]);
  });

  it('answers the revealed co-host as for an unknown id', async () => {
    const { property, cohost } = await createConversation();
    await updateRow('properties', property.id, { revealedToCohostId: cohost.id });

    const body = await listPitches(property, { viewer: cohost });

    expect(body.statusCode).toBe(403);
    expect(body).toEqual(await listPitches({ id: randomUUID() }, { viewer: cohost }));
  });
});

describe('the estimated yearly cost', () => {
  const PERCENT = { feeModel: 'percent', feeValue: 18 };
  const FLAT = { feeModel: 'flat', feeValue: 650 };
  const HOURLY = { feeModel: 'hourly', feeValue: 35 };

  it.each([
    ['18% of $64,000', 64_000, PERCENT, 11_520],
    ['$650 a month, without revenue', null, FLAT, 7_800],
    ['$650 a month, excluding the setup fee', null, { ...FLAT, setupFee: 500 }, 7_800],
    ['$35 for 12.5 hours a month', null, { ...HOURLY, estimatedMonthlyHours: 12.5 }, 5_250],
  ])('covers %s', async (description, revenue, terms, estimatedYearlyCost) => {
    const [pitch] = await comparePitches(revenue, [terms]);

    expect(pitch).toMatchObject({ estimatedYearlyCost, missingCostInput: null });
  });

  it.each([
    ['no revenue', null, PERCENT, 'revenue'],
    ['a revenue of 0', 0, PERCENT, 'revenue'],
    ['no hours', 64_000, HOURLY, 'monthly_hours'],
  ])('is null with %s', async (description, revenue, terms, missingCostInput) => {
    const [pitch] = await comparePitches(revenue, [terms]);

    expect(pitch).toMatchObject({ estimatedYearlyCost: null, missingCostInput });
  });

  it('is marked lowest only among open pitches that have one', async () => {
    const withdrawn = { ...FLAT, feeValue: 100, status: 'withdrawn' };

    const pitches = await comparePitches(64_000, [PERCENT, FLAT, HOURLY, withdrawn]);

    expect(pitches.map((pitch) => pitch.isLowestCost)).toEqual([false, true, false, false]);
  });

  it('is not marked lowest with nothing to compare', async () => {
    const [pitch] = await comparePitches(64_000, [FLAT, HOURLY]);

    expect(pitch.isLowestCost).toBe(false);
  });
});
