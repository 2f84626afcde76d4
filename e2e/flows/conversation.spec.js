import { listMessageBodies } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getControl,
  getText,
  goOffline,
  pressButton,
  pressDialogButton,
  sendMessage,
} from '../support/user-actions';

async function submitPhoneNumber(page, phoneNumber) {
  const sheet = getControl(page, 'dialog', 'Add your phone number');
  await fillField(sheet, 'Phone number', phoneNumber);
  await pressButton(sheet, 'Share my contact');
  await expect(getControl(page, 'switch', 'Share my contact')).toBeChecked();
}

test('acceptance check 7: contact details appear only once both sides share', async ({
  factory,
  openPage,
}) => {
  const { owner, cohost, conversationPath } = await factory.createConversation();
  const ownerPage = await openPage(conversationPath, owner);
  await getControl(ownerPage, 'switch', 'Share my contact').click();
  await pressDialogButton(ownerPage, 'Share my contact');
  await submitPhoneNumber(ownerPage, '570 555 0142');

  const cohostPage = await openPage(conversationPath, cohost);
  await expect(getText(cohostPage, 'They’re ready to share theirs')).toBeVisible();
  await expect(cohostPage.locator('body')).not.toContainText(/@example|0142/);

  await getControl(cohostPage, 'switch', 'Share my contact').click();
  await submitPhoneNumber(cohostPage, '570-555-0177');

  await expect(getControl(cohostPage, 'link', `E-mail ${owner.email}`)).toBeVisible();
  await expect(getControl(cohostPage, 'link', 'Call (570) 555-0142')).toBeVisible();
  await expect(getControl(ownerPage, 'link', `E-mail ${cohost.email}`)).toBeVisible();
  await expect(getControl(ownerPage, 'link', 'Call (570) 555-0177')).toBeVisible();
});

test('acceptance check 12: a message sent offline is queued, then delivered', async ({
  factory,
  openPage,
}) => {
  const { owner, cohost, conversationPath } = await factory.createConversation();
  const ownerPage = await openPage(conversationPath, owner);
  const cohostPage = await openPage(conversationPath, cohost);
  await expect(getControl(ownerPage, 'button', 'Accept')).toBeVisible();
  await goOffline(ownerPage);

  await sendMessage(ownerPage, 'One bar of signal here.');
  await expect(getText(ownerPage, 'Queued')).toBeVisible();
  expect(await listMessageBodies(cohost, conversationPath)).toEqual([]);
  await ownerPage.context().setOffline(false);

  await expect(getText(cohostPage, 'One bar of signal here.')).toBeVisible();
  await expect(getText(ownerPage, 'Read')).toBeVisible();
  expect(await listMessageBodies(cohost, conversationPath)).toEqual(['One bar of signal here.']);
});

test('the owner’s reply moves the lead on an open Leads Desk', async ({ factory, openPage }) => {
  const { owner, cohost, conversationPath } = await factory.createConversation();
  const cohostPage = await openPage('/leads', cohost);
  await expect(getControl(cohostPage, 'radio', 'Pitched 1')).toBeVisible();

  await sendMessage(await openPage(conversationPath, owner), 'Can you start in March?');

  await expect(getControl(cohostPage, 'radio', 'In talks 1')).toBeVisible();
});
