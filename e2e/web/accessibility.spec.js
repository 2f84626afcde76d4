import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { getControl, openTab, pressButton } from '../support/user-actions';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe-core once the button that marks the loaded screen is visible, and returns the button. */
async function auditScreen(page, buttonName) {
  const button = getControl(page, 'button', buttonName);
  await expect(button).toBeEnabled();
  // The app has no frames, and legacy mode saves opening a second page for each run.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, page.url()).toEqual([]);
  return button;
}

/** Audits each screen, and leaves it by its button. */
async function auditScreens(page, buttonNames) {
  for (const buttonName of buttonNames) {
    await (await auditScreen(page, buttonName)).click();
  }
}

test('a visitor’s screens have no serious finding', async ({ factory, openPage }) => {
  await factory.createApprovedCohost('Laurel Ridge Hosting');
  const page = await openPage('/');

  await auditScreen(page, /Laurel Ridge/);
  await pressButton(page, 'Filters');
  await auditScreens(page, ['Show 1 co-host']);
  await page.goto('/towns/milford');
  await auditScreens(page, [/Laurel Ridge/, 'Request quote']);
  await auditScreen(page, 'Send me a code');
});

test('an owner’s screens have no serious finding', async ({ factory, openPage }) => {
  const { owner, property } = await factory.createConversation();
  await factory.addPropertyPhoto(owner, property);
  const page = await openPage('/account', owner);

  await auditScreen(page, 'Sign out');
  await openTab(page, 'Inbox');
  await auditScreen(page, /Laurel Ridge/);
  await openTab(page, 'Properties');
  await auditScreens(page, [/^Hemlock Hideaway/, 'Edit property', 'Go back']);
  await pressButton(page, 'See pitches');
  await auditScreens(page, ['Open chat']);
  await auditScreen(page, 'Reveal property');
});

test('a co-host’s screens have no serious finding in dark mode', async ({ factory, openPage }) => {
  await factory.createSeekingProperty(await factory.createOwner());
  const page = await openPage('/leads', await factory.createApprovedCohost());
  await page.emulateMedia({ colorScheme: 'dark' });

  await auditScreen(page, /^Score and stage/);
  await pressButton(page, 'Browse owners');
  await auditScreens(page, [/Private search/, 'Send a pitch', 'Continue', 'Continue']);
  await auditScreen(page, 'Send pitch');
});

test('the staff console has no serious finding', async ({ factory, openPage }) => {
  await factory.createPendingCohost('Laurel Ridge Hosting');

  await auditScreen(await openPage('/staff', await factory.getStaff()), 'Approve');
});
