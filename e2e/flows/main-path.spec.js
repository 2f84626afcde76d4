import { PHOTO_PATH, PROPERTY } from '../support/factory';
import { expect, test } from '../support/fixtures';
import { grantStaff } from '../support/npm-scripts';
import {
  chooseFile,
  completePitchBuilder,
  fillField,
  fillPropertyEditor,
  getControl,
  getText,
  openTab,
  pressButton,
  pressDialogButton,
  sendMessage,
  signUp,
} from '../support/user-actions';

const COHOST = { email: 'maria@example.com', name: 'Maria Reyes', roleLabel: 'I’m a co-host' };
const STAFF = { email: 'sam@example.com', name: 'Sam Okafor', roleLabel: 'Both' };
const OWNER = { email: 'dana@example.com', name: 'Dana Whitlock', roleLabel: 'I own a rental' };

async function submitProfile(page) {
  await pressButton(page, 'Start my profile');
  await fillField(page, 'Business name', 'Laurel Ridge Hosting');
  await fillField(page, /^Years of experience/, '4');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Select all in Pike County');
  await pressButton(page, 'Continue');
  await getControl(page, 'checkbox', 'Cleaning').click();
  await fillField(page, /^Your fee/, '18');
  await fillField(page, 'Homes you look after now', '2');
  await fillField(page, 'Most homes you can handle', '6');
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL(/specialties$/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview profile');
  await pressButton(page, 'Submit for review');
  await expect(page).toHaveURL('/account/cohost-profile');
}

test('an owner hires a newly approved co-host for a private property', async ({
  deployment,
  openPage,
}) => {
  async function openNewAccount(account) {
    const page = await openPage('/account');
    await pressButton(page, 'Sign in');
    await signUp(page, deployment, account);
    await expect(page).toHaveURL('/');
    return page;
  }

  const cohostPage = await openNewAccount(COHOST);
  await test.step('the co-host submits a profile', async () => {
    await openTab(cohostPage, 'Leads');
    await pressButton(cohostPage, 'Create a co-host profile');
    await submitProfile(cohostPage);
  });

  await test.step('staff approve it, and it appears in Explore', async () => {
    const staffPage = await openNewAccount(STAFF);
    await expect(getText(staffPage, '0 co-hosts')).toBeVisible();
    await grantStaff(deployment.databaseUrl, STAFF.email);
    await staffPage.goto('/staff');
    await pressButton(staffPage, 'Approve');
    await expect(getControl(staffPage, 'button', 'Approve')).toBeHidden();
    await pressButton(staffPage, 'Go back');
    await expect(getControl(staffPage, 'button', /Laurel Ridge Hosting.*18%/)).toBeVisible();
    await staffPage.close();
  });

  const ownerPage = await openNewAccount(OWNER);
  await test.step('the owner saves and publishes a private property', async () => {
    await openTab(ownerPage, 'Properties');
    await pressButton(ownerPage, 'Add new');
    await fillPropertyEditor(ownerPage);
    await chooseFile(ownerPage, 'Add photos', PHOTO_PATH);
    await expect(getText(ownerPage, 'Cover')).toBeVisible();
    await getControl(ownerPage, 'switch', 'Private search').check();
    await pressButton(ownerPage, 'Save');
    await pressButton(ownerPage, 'Preview and publish');
    await pressButton(ownerPage, 'Publish');
    await expect(getControl(ownerPage, 'button', 'Browse co-hosts')).toBeVisible();
  });

  await test.step('the co-host finds the masked card and pitches', async () => {
    await pressButton(cohostPage, 'Go back');
    await pressButton(cohostPage, 'Browse owners');
    await pressButton(cohostPage, /Private search/);
    await expect(getText(cohostPage, PROPERTY.brief)).toBeVisible();
    await expect(cohostPage.locator('body')).not.toContainText(/Hemlock|Sawkill|Dana/);
    await pressButton(cohostPage, 'Send a pitch');
    await completePitchBuilder(cohostPage);
  });

  await test.step('both chat', async () => {
    await pressButton(cohostPage, 'Open chat');
    await pressButton(ownerPage, 'See pitches');
    await pressButton(ownerPage, 'Open chat');
    await sendMessage(ownerPage, 'Can you start in March?');
    await expect(getText(cohostPage, 'Can you start in March?')).toBeVisible();
    await expect(getText(cohostPage, 'Private owner')).toBeVisible();
    await sendMessage(cohostPage, 'Yes, from the first weekend.');
    await expect(getText(ownerPage, 'Yes, from the first weekend.')).toBeVisible();
  });

  await test.step('the owner accepts', async () => {
    await pressButton(ownerPage, 'Accept');
    await pressDialogButton(ownerPage, 'Accept pitch');
    await expect(getText(ownerPage, 'Accepted')).toBeVisible();
    await expect(getText(cohostPage, 'Accepted')).toBeVisible();
    await expect(cohostPage.locator('body')).not.toContainText(/Hemlock|Sawkill|Dana/);
  });
});
