import { listMessageBodies } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import {
  fillField,
  getControl,
  getText,
  goOffline,
  sendMessage,
  signIn,
  signOut,
} from '../support/user-actions';

async function openBrowserTab(context, path) {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Leaves two offline tabs that have queued `First`, `Second` and `Third` in turn. */
async function queueMessagesInTwoTabs({ factory, openPage }) {
  const { owner, conversationPath } = await factory.createConversation();
  const firstTab = await openPage(conversationPath, owner);
  const context = firstTab.context();
  const secondTab = await openBrowserTab(context, conversationPath);
  await expect(getControl(firstTab, 'button', 'Accept')).toBeVisible();
  await expect(getControl(secondTab, 'button', 'Accept')).toBeVisible();
  await Promise.all([firstTab, secondTab].map(goOffline));
  await sendMessage(firstTab, 'First');
  await sendMessage(secondTab, 'Second');
  await sendMessage(firstTab, 'Third');
  return { context, listStoredBodies: () => listMessageBodies(owner, conversationPath) };
}

test('writes queued in two tabs are sent after both tabs close', async ({ factory, openPage }) => {
  const { context, listStoredBodies } = await queueMessagesInTwoTabs({ factory, openPage });

  await Promise.all(context.pages().map((tab) => tab.close()));
  await context.setOffline(false);
  await openBrowserTab(context, '/');

  await expect.poll(listStoredBodies).toEqual(['First', 'Second', 'Third']);
});

test('two tabs that reconnect together store each write once', async ({ factory, openPage }) => {
  const { context, listStoredBodies } = await queueMessagesInTwoTabs({ factory, openPage });

  await context.setOffline(false);

  for (const tab of context.pages()) {
    await expect(getText(tab, 'Queued')).toHaveCount(0);
    await expect(getText(tab, /^(First|Second|Third)$/)).toHaveCount(3);
  }
  expect(await listStoredBodies()).toEqual(['First', 'Second', 'Third']);
});

test('two tabs keep each other’s drafts', async ({ factory, openPage }) => {
  const { owner, property, conversationPath } = await factory.createConversation();
  const secondCohost = await factory.createApprovedCohost('Birch Hollow Stays');
  const secondPath = await factory.sendPitch(secondCohost, property);
  const firstTab = await openPage(conversationPath, owner);
  const secondTab = await openBrowserTab(firstTab.context(), secondPath);
  await expect(getControl(secondTab, 'textbox', 'Message')).toBeVisible();

  await fillField(firstTab, 'Message', 'Do you plow?');
  await fillField(secondTab, 'Message', 'Do you service hot tubs?');
  await Promise.all([firstTab.reload(), secondTab.reload()]);

  await expect(getControl(firstTab, 'textbox', 'Message')).toHaveValue('Do you plow?');
  await expect(getControl(secondTab, 'textbox', 'Message')).toHaveValue('Do you service hot tubs?');
});

test('a tab follows a sign-in and a sign-out in another tab', async ({
  deployment,
  factory,
  openPage,
}) => {
  const owner = await factory.createOwner();
  const { title } = await factory.createSeekingProperty(owner);
  const firstTab = await openPage('/properties');
  const secondTab = await openBrowserTab(firstTab.context(), '/properties');
  await expect(getControl(secondTab, 'textbox', 'E-mail')).toBeVisible();

  await signIn(firstTab, deployment, owner.email);
  await expect(getText(secondTab, title)).toBeVisible();

  await signOut(firstTab);
  await expect(secondTab).toHaveURL('/');
  await expect(secondTab.locator('body')).not.toContainText(title);
});
