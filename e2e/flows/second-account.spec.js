import { listMessageBodies } from '../support/api-client';
import { PROPERTY } from '../support/factory';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getControl,
  getText,
  goOffline,
  openTab,
  pressButton,
  sendMessage,
  signIn,
  signOut,
} from '../support/user-actions';

const FIRST_ACCOUNT_TEXT = /Hemlock|Sawkill|Whitlock|lockbox/i;

test('a second account in the same browser sees and sends nothing of the first', async ({
  deployment,
  factory,
  openPage,
}) => {
  const { owner, cohost, conversationPath } = await factory.createConversation();
  const secondOwner = await factory.createOwner('Lee Park');
  const page = await openPage('/properties', owner);
  await expect(getText(page, PROPERTY.title)).toBeVisible();
  await openTab(page, 'Inbox');
  await pressButton(page, new RegExp(cohost.businessName));
  await expect(getControl(page, 'button', 'Accept')).toBeVisible();
  await goOffline(page);
  await sendMessage(page, 'The lockbox is by the door.');
  await fillField(page, 'Message', 'The lockbox code is');
  await pressButton(page, 'Go back');

  await signOut(page);
  await page.context().setOffline(false);
  await openTab(page, 'Account');
  await pressButton(page, 'Sign in');
  await signIn(page, deployment, secondOwner.email);

  await openTab(page, 'Properties');
  await expect(getText(page, 'Add your first property')).toBeVisible();
  await openTab(page, 'Inbox');
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(FIRST_ACCOUNT_TEXT);
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(FIRST_ACCOUNT_TEXT);
  expect(await listMessageBodies(cohost, conversationPath)).toEqual([]);
});
