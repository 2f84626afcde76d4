import { createUser } from './factories';
import { createApiClient } from './support/api-client';
import { queryAsUser } from './support/database';

const updateUser = (user, changes) => createApiClient(user).patch('/me').send(changes);

describe('GET /me', () => {
  it('returns the signed-in user', async () => {
    const user = await createUser();

    const response = await createApiClient(user).get('/me');

    expect(response.body).toMatchObject({ id: user.id, email: user.email, cohostStatus: null });
  });

  it('refuses a token in the URL', async () => {
    const user = await createUser();

    const response = await createApiClient().get(`/me?access_token=${user.token}`);

    expect(response.status).toBe(401);
  });
});

describe('PATCH /me', () => {
  it('keeps the fields that the request omits', async () => {
    const user = await createUser({ displayName: 'Dana Whitfield' });

    const response = await updateUser(user, { roles: ['cohost'] });

    expect(response.body).toMatchObject({ displayName: 'Dana Whitfield', roles: ['cohost'] });
  });

  it.each(['(570) 555-0142', '570.555.0142', ' +1 570 555 0142 '])(
    'stores the phone number %j in E.164 format',
    async (phone) => {
      const response = await updateUser(await createUser(), { phone });

      expect(response.body.phone).toBe('+15705550142');
    },
  );

  it.each([
    ['phone', '555-0142'],
    ['displayName', null],
    ['displayName', '   '],
    ['roles', []],
    ['isStaff', true],
  ])('refuses %s=%j', async (field, value) => {
    const response = await updateUser(await createUser(), { [field]: value });

    expect(response.body).toMatchObject({ statusCode: 422, fieldErrors: [{ field }] });
  });

  it('refuses an array as the body', async () => {
    const response = await updateUser(await createUser(), [{ displayName: 'Dana' }]);

    expect(response.status).toBe(422);
  });
});

describe('the users table', () => {
  it('refuses a change to is_staff', async () => {
    const update = queryAsUser(await createUser(), 'UPDATE users SET is_staff = true');

    await expect(update).rejects.toThrow('permission denied');
  });
});
