import { createUser } from '../factories';
import { queryAsAdmin } from '../support/database';
import { runEntryPoint } from '../support/entry-point';

const grantStaff = (...commandArguments) => runEntryPoint('grant-staff.js', { commandArguments });

describe('staff:grant', () => {
  it('makes only the named account staff', async () => {
    await createUser();
    const user = await createUser({ email: 'sam@example.com' });

    await grantStaff('Sam@Example.com');

    expect(await queryAsAdmin('SELECT id FROM users WHERE is_staff')).toEqual([{ id: user.id }]);
  });

  it.each([
    [['sam@example.com'], 'No account has email=sam@example.com'],
    [[], 'Usage:'],
  ])('fails for the arguments %j', async (commandArguments, expectedMessage) => {
    await expect(grantStaff(...commandArguments)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
