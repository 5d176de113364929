import { resolve } from 'node:path';

/** Calls `main` with the script's arguments. A rejection is printed and fails the process. */
export function runScript(main: (args: string[]) => Promise<void>): void {
  main(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** npm runs a script in the project's root, and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
