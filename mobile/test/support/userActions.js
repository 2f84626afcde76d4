import { fireEvent, screen, within } from '@testing-library/react-native';
import { runAndSettle } from './appHarness';

async function pressElement(element) {
  await runAndSettle(() => {
    fireEvent.press(element);
  });
  // A screen that the press opened has only now started its requests.
  await runAndSettle();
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
