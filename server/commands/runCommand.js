// Runs a command-line entry point and reports operator mistakes without a stack trace.

export class UsageError extends Error {}

export async function runCommand(command) {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  }
}
