import { expect, test } from '../support/fixtures';
import {
  fillField,
  getControl,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
} from '../support/user-actions';

test('a wide window shows a centred column', async ({ openPage }) => {
  const page = await openPage('/');

  await page.setViewportSize({ width: 1440, height: 900 });

  const { x, width } = await page.getByRole('main').boundingBox();
  expect(width).toBeLessThan(800);
  expect(x + width / 2).toBe(720);
});

test('back, forward and reload keep each screen at its URL', async ({ factory, openPage }) => {
  const cohost = await factory.createApprovedCohost('Laurel Ridge Hosting');
  const page = await openPage('/towns/milford');
  const quoteButton = getControl(page, 'button', 'Request quote');

  await pressButton(page, /Laurel Ridge Hosting/);
  await expect(page).toHaveURL(`/cohosts/${cohost.id}`);
  await page.reload();
  await expect(quoteButton).toBeVisible();

  await page.goBack();
  await expect(getControl(page, 'heading', 'Milford')).toBeVisible();
  await expect(page).toHaveURL('/towns/milford');
  await page.goForward();
  await expect(quoteButton).toBeVisible();
});

test('the back button retraces the visited tabs', async ({ factory, openPage }) => {
  const page = await openPage('/', await factory.createOwner());
  await openTab(page, 'Properties');
  await openTab(page, 'Account');
  await expect(page).toHaveURL('/account');

  await page.goBack();

  await expect(getText(page, 'Add your first property')).toBeVisible();
  await expect(page).toHaveURL('/properties');
});

test('the back button closes the sheet of the screen that it leaves', async ({ openPage }) => {
  const page = await openPage('/account');
  await openTab(page, 'Explore');
  await pressButton(page, 'Filters');
  await getControl(page, 'switch', 'Insured').check();

  await page.goBack();

  await expect(page).toHaveURL('/account');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an unknown URL leads back into the app', async ({ openPage }) => {
  const page = await openPage('/no/such/page');

  await pressButton(page, 'Go to Explore');

  await expect(page).toHaveURL('/');
});

test.describe('with unsaved input', () => {
  let page;

  test.beforeEach(async ({ factory, openPage }) => {
    page = await openPage('/properties', await factory.createOwner());
    await pressButton(page, 'Add new');
    await fillField(page, 'Title', 'Hemlock Hideaway');
  });

  test('declining the back button’s question keeps the input and the URL', async () => {
    await page.goBack();
    await pressDialogButton(page, 'Keep editing');

    await expect(getControl(page, 'textbox', 'Title')).toHaveValue('Hemlock Hideaway');
    await expect(page).toHaveURL('/property-editor');
  });

  test('confirming the back button’s question leaves the form', async () => {
    await page.goBack();
    await pressDialogButton(page, 'Discard');

    await expect(getText(page, 'Add your first property')).toBeVisible();
    await expect(page).toHaveURL('/properties');
  });

  test('closing the tab asks first', async () => {
    const [dialog] = await Promise.all([
      page.waitForEvent('dialog'),
      page.close({ runBeforeUnload: true }),
    ]);
    await dialog.dismiss();

    await expect(getControl(page, 'textbox', 'Title')).toHaveValue('Hemlock Hideaway');
  });
});
