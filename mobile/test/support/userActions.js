import { fireEvent, screen, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { api, runAndSettle } from './appHarness';
import { assertNativeTreeRules } from './nativeTreeRules';

async function pressElement(element) {
  await runAndSettle(() => {
    fireEvent.press(element);
  });
  // A screen that the press opened has only now started its requests.
  await runAndSettle();
  assertNativeTreeRules();
}

/** Waits for a control with this role and accessible name, and presses it. */
export const pressControl = async (role, name) =>
  pressElement(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressControl('button', name);

export async function pressDialogButton(name) {
  const dialog = await screen.findByTestId('dialog');
  await pressElement(within(dialog).getByRole('button', { name }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

/** Completes the sign-in form that is on screen. */
export async function signInAs(user) {
  api.respond('POST /auth/verify', { token: randomUUID(), user });
  api.respond('GET /me', user);
  await fillField('E-mail', user.email);
  await pressButton('Send me a code');
  await fillField('6-digit code', '123456');
}
