import { expect, test } from '../support/fixtures';
import {
  completePitchBuilder,
  fillField,
  fillPropertyEditor,
  getControl,
  getText,
  pressButton,
  pressDialogButton,
  signUp,
} from '../support/user-actions';

test('a visitor’s quote request continues through sign-in to an answering pitch', async ({
  deployment,
  factory,
  openPage,
}) => {
  const cohost = await factory.createApprovedCohost('Laurel Ridge Hosting');
  const page = await openPage('/');

  await pressButton(page, /^Where:/);
  await fillField(page, 'Town, county or ZIP code', 'milf');
  await pressDialogButton(page, 'Milford');
  await pressButton(page, 'Town page');
  await pressButton(page, /Laurel Ridge Hosting/);
  await pressButton(page, 'Request quote');
  await signUp(page, deployment, {
    email: 'dana@example.com',
    name: 'Dana Whitlock',
    roleLabel: 'I own a rental',
  });

  await fillField(page, 'Note', 'What would weekly turnovers cost?');
  await pressButton(page, 'Add a property');
  await fillPropertyEditor(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Preview and publish');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Send request');
  await expect(page).toHaveURL(/conversations/);

  const cohostPage = await openPage('/inbox', cohost);
  await pressButton(cohostPage, /^Dana/);
  await expect(getText(cohostPage, 'What would weekly turnovers cost?')).toBeVisible();
  await pressButton(cohostPage, 'Answer with a pitch');
  await completePitchBuilder(cohostPage);

  await expect(getControl(page, 'button', 'Accept')).toBeVisible();
});
