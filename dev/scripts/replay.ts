import { readFile } from 'node:fs/promises';
import { resolveArgumentPath, runScript } from '../node/commandLine';
import { replayCapture } from './replay/replayCapture';

async function printReplay(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error('Usage: npm run -s replay -- FILE');
  }
  const text = await readFile(resolveArgumentPath(args[0]), 'utf8');
  console.log(JSON.stringify(await replayCapture(text), null, 2));
}

runScript(printReplay);
