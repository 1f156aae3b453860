import path from 'node:path';

/** Runs a script's `main`. A failure prints one line and exits with 1; a number is the exit code. */
export function runCommand(main: () => Promise<number | void> | number | void): void {
  Promise.resolve()
    .then(main)
    .then(
      (exitCode) => {
        process.exitCode = exitCode ?? 0;
      },
      (error: unknown) => {
        console.error(error instanceof Error ? error.message : String(error));
        process.exitCode = 1;
      },
    );
}

/** Resolves a command-line path against the directory in which `npm run` was typed. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? process.cwd(), argument);
}

/** Prints the figures as a table and then, as the last line, as one JSON object. */
export function printReport(figures: Record<string, number | string | null>): void {
  console.table(figures);
  console.log(JSON.stringify(figures));
}
