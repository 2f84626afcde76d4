/** The demo account behind each test login. The key is the identityToken to sign in with. */
export const TEST_LOGIN_NAMES = new Map([
  ['owner', 'Dana Whitfield'],
  ['private-owner', 'Elena Marchetti'],
  ['cohost', 'Marcus Bell'],
  ['pending-cohost', 'Priya Nair'],
  ['staff', 'Sam Okafor'],
]);

/** The test login that creates an empty account on each sign-in. */
export const NEW_ACCOUNT_LOGIN = 'new';

export const buildDemoEmail = (name) => `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;
