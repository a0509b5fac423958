import { errorMessage } from '@/lib/async/error-message';

/** Runs a command's work. It ends the process with the exit code that the work gives, if it gives one. */
export function run(work: () => Promise<number | void>): void {
  work().then(
    (code) => code !== undefined && process.exit(code),
    (error: unknown) => {
      console.error(errorMessage(error));
      process.exit(1);
    },
  );
}
