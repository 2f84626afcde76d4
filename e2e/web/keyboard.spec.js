import { expect, test } from '../support/fixtures';
import { getControl } from '../support/user-actions';

test('Tab moves a visible focus ring', async ({ openPage }) => {
  const page = await openPage('/');

  await getControl(page, 'button', /^Where:/).press('Tab');

  const filterButton = getControl(page, 'button', 'Filters');
  await expect(filterButton).toBeFocused();
  await expect(filterButton).not.toHaveCSS('outline-style', 'none');
});

test('Space selects a chip', async ({ openPage }) => {
  const chip = getControl(await openPage('/'), 'checkbox', 'Cleaning');

  await chip.press('Space');

  await expect(chip).toBeChecked();
});

test('a sheet takes the focus, confines it and returns it', async ({ openPage }) => {
  const page = await openPage('/');
  const filterButton = getControl(page, 'button', 'Filters');
  const sheet = getControl(page, 'dialog', 'Filters');

  await filterButton.press('Enter');
  await expect(sheet).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(getControl(sheet, 'button', /^Show /)).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(getControl(sheet, 'button', 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(filterButton).toBeFocused();
});

test('a dialog takes the focus and returns it', async ({ factory, openPage }) => {
  const page = await openPage('/account', await factory.createOwner());
  const signOutButton = getControl(page.getByRole('main'), 'button', 'Sign out');
  const dialog = getControl(page, 'dialog', 'Sign out?');

  await signOutButton.press('Enter');
  await expect(dialog.and(page.locator(':focus-within'))).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(signOutButton).toBeFocused();
});
