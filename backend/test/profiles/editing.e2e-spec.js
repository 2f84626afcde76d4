import { randomUUID } from 'node:crypto';
import { createCohost, createStaff, createUser } from '../factories';
import { getProfile, updateProfile } from './profile-requests';

const PHONE_NUMBER = '(570) 421-0142';
const PORTFOLIO_ITEM = { photoId: randomUUID(), title: 'Lake house' };

describe('GET /me/cohost-profile', () => {
  it('answers 404 before the first save', async () => {
    const response = await getProfile(await createUser());

    expect(response.status).toBe(404);
  });

  it('does not return another profile to staff', async () => {
    await createCohost();

    const response = await getProfile(await createStaff());

    expect(response.status).toBe(404);
  });

  it('requires a session', async () => {
    expect((await getProfile(null)).status).toBe(401);
  });
});

describe('PATCH /me/cohost-profile', () => {
  it('creates a draft on the first save and lists the missing fields', async () => {
    const response = await updateProfile(await createUser(), {
      businessName: ' Twin Pines Care ',
      experienceYears: 0,
    });

    expect(response.body).toMatchObject({
      businessName: 'Twin Pines Care',
      bannerState: 'draft',
      canSubmit: false,
      missingFields: [
        'townIds',
        'services',
        'feeModel',
        'feeValue',
        'capacityCurrent',
        'capacityMax',
      ],
    });
  });

  it('keeps the fields that a save omits', async () => {
    const cohost = await createCohost();
    const savedFields = {
      references: [{ name: 'Ana Ruiz', relation: 'Owner since 2022', contact: PHONE_NUMBER }],
      publicRating: { average: 4.85, count: 120, url: 'https://airbnb.com/users/show/5704210142' },
    };
    await updateProfile(cohost, savedFields);

    const response = await updateProfile(cohost, { townIds: ['blakeslee'] });

    expect(response.body).toMatchObject({ ...savedFields, feeValue: 18, townIds: ['blakeslee'] });
  });

  it('merges concurrent first saves into one profile', async () => {
    const user = await createUser();
    const steps = [{ businessName: 'Twin Pines' }, { townIds: ['milford'] }, { capacityMax: 4 }];

    await Promise.all(steps.map((step) => updateProfile(user, step)));

    expect((await getProfile(user)).body).toMatchObject(Object.assign({}, ...steps));
  });

  it('clears a text field that is blank', async () => {
    const response = await updateProfile(await createCohost({ about: 'Hello' }), { about: '  ' });

    expect(response.body.about).toBeNull();
  });

  it('creates no profile when the first save is refused', async () => {
    const user = await createUser();

    await updateProfile(user, { feeModel: 'percent', feeValue: 120 });

    expect((await getProfile(user)).status).toBe(404);
  });

  it('checks a new fee model against the saved fee', async () => {
    const cohost = await createCohost({ feeModel: 'flat', feeValue: 650 });

    const response = await updateProfile(cohost, { feeModel: 'percent' });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'feeValue' }]);
  });

  it.each([
    ['townIds', { townIds: ['milford', 'scranton'] }],
    ['services', { services: null }],
    ['capacityMax', { capacityMax: 8 }],
    ['businessName', { businessName: 'x'.repeat(61) }],
    ['portfolio', { portfolio: Array(13).fill(PORTFOLIO_ITEM) }],
    ['insurance.expiresOn', { insurance: { photoId: randomUUID() } }],
    ['publicRating.url', { publicRating: { average: 5, count: 1, url: 'javascript:alert(1)' } }],
  ])('refuses an invalid %s', async (field, changes) => {
    const response = await updateProfile(await createCohost(), changes);

    expect(response.body).toMatchObject({ statusCode: 422, fieldErrors: [{ field }] });
  });

  it.each([
    ['businessName', { businessName: `Call ${PHONE_NUMBER}` }],
    ['about', { about: 'Write to marcus@example.com' }],
    ['specialties', { specialties: ['Hot tubs', PHONE_NUMBER, '24 hour support'] }],
    ['portfolio.0.title', { portfolio: [{ ...PORTFOLIO_ITEM, title: PHONE_NUMBER }] }],
    ['portfolio.0.note', { portfolio: [{ ...PORTFOLIO_ITEM, note: PHONE_NUMBER }] }],
    ['references.0.relation', { references: [{ relation: `Client, ${PHONE_NUMBER}` }] }],
  ])('refuses contact details in %s', async (field, changes) => {
    const response = await updateProfile(await createCohost(), changes);

    expect(response.body).toMatchObject({
      code: 'TEXT_HAS_CONTACT_DETAILS',
      fieldErrors: [{ field }],
    });
  });
});
