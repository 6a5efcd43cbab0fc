/** A missing prerequisite. The message says how to provide it. */
export class SetupError extends Error {}

/** Runs a script's `main`. A failure exits with status 1, without a stack trace for a SetupError. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  }
}
