import { errorMessage } from '@/lib/async/error-message';

/** A failure is printed as its message, with no stack, and sets the exit status. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(errorMessage(error));
    process.exitCode = 1;
  });
}
