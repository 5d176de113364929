import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { replayCapture } from './replay/replayCapture';

async function printReplay(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error('Usage: npm run -s replay -- FILE');
  }
  // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
  const text = await readFile(resolve(process.env.INIT_CWD ?? '.', args[0]), 'utf8');
  console.log(JSON.stringify(await replayCapture(text), null, 2));
}

printReplay(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
