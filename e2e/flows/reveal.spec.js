import { PROPERTY } from '../support/factory';
import { expect, test } from '../support/fixtures';
import { getText, pressButton, pressDialogButton } from '../support/user-actions';

test.use({ expectedConsoleError: /status of 403/ });

test('acceptance check 6: revealing to a second co-host ends the first one’s access', async ({
  factory,
  openPage,
  page: photoPage,
}) => {
  const { owner, cohost, property, conversationPath } = await factory.createConversation();
  const secondCohost = await factory.createApprovedCohost('Birch Hollow Stays');
  const secondPath = await factory.sendPitch(secondCohost, property);
  await factory.addPropertyPhoto(owner, property);
  await owner.api.put(`${conversationPath}/reveal`);
  const firstPage = await openPage(conversationPath, cohost);
  await pressButton(firstPage, 'See property');
  await expect(getText(firstPage, /Sawkill/)).toBeVisible();
  const photo = firstPage.locator('img[src*="/photos/"]').last();
  const photoUrl = await photo.getAttribute('src');
  expect((await photoPage.goto(photoUrl)).status()).toBe(200);

  const ownerPage = await openPage(secondPath, owner);
  await pressButton(ownerPage, 'Reveal property');
  await expect(ownerPage.getByRole('dialog')).toContainText(
    `${cohost.businessName} will lose access`,
  );
  await pressDialogButton(ownerPage, 'Reveal property');

  await expect(getText(firstPage, 'This property isn’t revealed to you')).toBeVisible();
  await expect(firstPage.locator('body')).not.toContainText(/Hemlock|Sawkill|Dana/);
  await expect(photo).not.toBeAttached();
  expect((await photoPage.goto(photoUrl)).status()).toBe(404);
  const secondPage = await openPage(secondPath, secondCohost);
  await pressButton(secondPage, 'See property');
  await expect(getText(secondPage, PROPERTY.title)).toBeVisible();
  await expect(getText(secondPage, /Sawkill/)).toBeVisible();
});
