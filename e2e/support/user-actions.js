import { expect } from '@playwright/test';
import { findSignInCode } from './api-client';
import { PROPERTY } from './factory';

// `scope` is a page or a locator. A string name must match in full.
export const getControl = (scope, role, name) => scope.getByRole(role, { name, exact: true });

/** Screens under the open one stay in the document, so this matches visible text only. */
export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const pressButton = (scope, name) => getControl(scope, 'button', name).click();
export const pressDialogButton = (page, name) => pressButton(page.getByRole('dialog'), name);
export const fillField = (scope, name, text) => getControl(scope, 'textbox', name).fill(text);
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Completes the open sign-in screen. */
export async function signIn(page, deployment, email) {
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send me a code');
  await expect(getControl(page, 'heading', 'Check your e-mail')).toBeVisible();
  await fillField(page, '6-digit code', findSignInCode(deployment, email));
}

export async function signUp(page, deployment, { email, name, roleLabel }) {
  await signIn(page, deployment, email);
  await fillField(page, 'Your name', name);
  await getControl(page, 'radio', roleLabel).click();
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await pressButton(page, 'Continue');
  await response;
}

export async function signOut(page) {
  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out');
  await expect(page).toHaveURL('/');
}

export async function fillPropertyEditor(page) {
  await fillField(page, 'Title', PROPERTY.title);
  await fillField(page, 'Address', PROPERTY.addressLine);
  await expect(getText(page, /^Milford.*Pike County$/)).toBeVisible();
  await getControl(page, 'checkbox', 'Cleaning').click();
  await fillField(page, 'Brief', PROPERTY.brief);
}

/** Accepts each step of the open pitch builder as drafted. */
export async function completePitchBuilder(page) {
  await pressButton(page, 'Continue');
  await expect(getControl(page, 'heading', 'Fee and availability')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send pitch');
  await expect(getControl(page, 'button', 'Send pitch')).toBeHidden();
}

export async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

/** Waits until the app has noticed the lost connection. */
export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getText(page, /^Offline/)).toBeVisible();
}
