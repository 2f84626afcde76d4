/** A problem that the operator fixes in the environment. It is printed without a stack trace. */
export class StartupError extends Error {}

export function exitWithError(error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
