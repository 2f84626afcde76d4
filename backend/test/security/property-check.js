import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { testContext } from '../support/test-server';

const SEED = 20_270_109;
const GENERATED_VALUE_COUNT = 1;
const PINO_ERROR_LEVEL = 50;
const MAX_REPORT_LENGTH = 300;

/** Runs `assertValue` for each of `examples`, and then for values from `arbitrary`. */
export async function checkValues({ target, arbitrary, examples }, assertValue) {
  const testName = expect.getState().currentTestName;
  const result = await fc.check(fc.asyncProperty(arbitrary, assertValue), {
    // Each target gets its own values, and the same ones on every run.
    seed: SEED + createHash('sha256').update(`${testName} ${target}`).digest().readUInt16BE(),
    examples: examples.map((example) => [example]),
    numRuns: examples.length + GENERATED_VALUE_COUNT,
    endOnFailure: true,
  });
  if (result.failed) {
    const value = fc.stringify(result.counterexample[0]).slice(0, MAX_REPORT_LENGTH);
    throw new Error(`${target}=${value}\n${result.errorInstance.message}`);
  }
}

/** Empties the server's log, and returns the errors that it held. */
export const takeLoggedErrors = () =>
  testContext.logLines
    .splice(0)
    .map((line) => JSON.parse(line))
    .filter((entry) => entry.level >= PINO_ERROR_LEVEL)
    .map((entry) => entry.err ?? entry.msg);
