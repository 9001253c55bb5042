/** A problem with the installation. Its message says what to change. */
export class StartupError extends Error {}

/** For an entry point's `.catch`: prints a `StartupError` without its stack trace. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof StartupError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
