// Each function returns a step: an action on the page that leads to the screen to capture.

const clickRole = (role, name) => (page) => page.getByRole(role, { name }).first().click();

export const pressButton = (name) => clickRole('button', name);

export const selectOption = (name) => clickRole('radio', name);

export const fillField = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);

export const uploadCsv = (lines) => async (page) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('Choose a CSV file')(page);
  const file = { name: 'import.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await (await fileChooser).setFiles(file);
};

export const waitForText = (text) => (page) => page.getByText(text).first().waitFor();

export const openPath = (path) => (page) => page.goto(path);

export const disconnectNetwork = () => (page) => page.context().setOffline(true);
