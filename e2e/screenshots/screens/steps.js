// Each function returns a step: an action on the page that leads to the screen to capture.
import { chooseFile } from '../../support/user-actions';

const clickRole = (role, name) => (page) => page.getByRole(role, { name }).first().click();

export const pressButton = (name) => clickRole('button', name);

export const selectOption = (name) => clickRole('radio', name);

export const fillField = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);

export const uploadCsv = (lines) => (page) =>
  chooseFile(page, 'Choose a CSV file', {
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });

export const waitForText = (text) => (page) => page.getByText(text).first().waitFor();

export const waitForRole = (role) => (page) => page.getByRole(role).first().waitFor();

export const openPath = (path) => (page) => page.goto(path);

export const disconnectNetwork = () => (page) => page.context().setOffline(true);
