import { format } from 'node:util';

const messages = [];

console.warn = console.error = (...values) => messages.push(format(...values));

// A React warning is a defect, so it fails the test that caused it.
afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
  }
});
