import { expect, test } from '../support/fixtures';
import { fillField, getControl, openTab, pressButton } from '../support/user-actions';

test('Tab moves a visible focus ring', async ({ openPage }) => {
  const page = await openPage('/');

  await getControl(page, 'button', /^Where:/).press('Tab');

  const filterButton = getControl(page, 'button', 'Filters');
  await expect(filterButton).toBeFocused();
  await expect(filterButton).not.toHaveCSS('outline-style', 'none');
});

test('the controls of an inactive tab cannot take the focus', async ({ openPage }) => {
  const page = await openPage('/');
  const filterButton = page.getByLabel('Filters');
  await expect(filterButton).toBeVisible();
  await openTab(page, 'Account');
  await expect(page).toHaveURL('/account');

  await filterButton.focus();

  await expect(filterButton).not.toBeFocused();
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

test('a dialog takes the focus, keeps Escape to itself and returns the focus', async ({
  factory,
  openPage,
}) => {
  const property = await factory.createSeekingProperty(await factory.createOwner());
  const cohost = await factory.createApprovedCohost();
  // Outside a dialog, Escape would take this wizard back a step.
  const page = await openPage(`/pitches/new?propertyId=${property.id}`, cohost);
  await pressButton(page, 'Continue');
  await fillField(page, /^Your fee/, '20');
  const discardButton = getControl(page, 'button', 'Discard pitch');
  const dialog = getControl(page, 'dialog', 'Discard this pitch?');

  await discardButton.press('Enter');
  await expect(dialog.and(page.locator(':focus-within'))).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(discardButton).toBeFocused();
  await expect(getControl(page, 'heading', 'Fee and availability')).toBeVisible();
});
