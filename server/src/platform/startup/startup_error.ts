/** A reason not to start that the operator can fix. It is shown as one line, with no stack. */
export class StartupError extends Error {}

export function exitWithReason(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  return process.exit(1);
}
