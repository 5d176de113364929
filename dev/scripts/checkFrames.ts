import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bytesToHex } from '@noble/hashes/utils.js';
import { parseCapture } from '../../src/services/monitor/capture';
import { CHARACTERISTIC } from '../../src/services/monitor/pm5/characteristics';
import {
  buildIntervalFrames,
  buildTerminateFrame,
} from '../../src/services/monitor/pm5/commandFrames';
import { createFrameAssembler, splitIntoWrites } from '../../src/services/monitor/pm5/csafe';
import { createCommandInterpreter, parseCommands } from '../simulator/commandParser';
import { MACHINE_PROFILES } from '../simulator/machines';

/** Reads the workouts out of `writes`, and returns the writes that the app makes for them. */
function encodeAgain(writes: Uint8Array[]): Uint8Array[] {
  const interpretCommands = createCommandInterpreter();
  const frames = writes.flatMap(createFrameAssembler()).flatMap(contents => {
    const outcome = interpretCommands(parseCommands(contents) ?? [], MACHINE_PROFILES.rower);
    if (outcome.type === 'load') {
      return buildIntervalFrames(outcome.program.steps, 'rower');
    }
    return outcome.type === 'terminate' ? [buildTerminateFrame()] : [];
  });
  return frames.flatMap(splitIntoWrites);
}

function checkCapture(path: string): boolean {
  const writes = parseCapture(readFileSync(path, 'utf8'))
    .filter(packet => packet.isWrite && packet.characteristic === CHARACTERISTIC.command)
    .map(packet => packet.bytes);
  const recorded = writes.map(bytesToHex).join(' ');
  const encoded = encodeAgain(writes).map(bytesToHex).join(' ');
  const isEqual = writes.length > 0 && encoded === recorded;
  console.log(`${isEqual ? 'ok  ' : 'FAIL'} ${path}: ${writes.length} writes`);
  if (!isEqual) {
    console.log(`  recorded: ${recorded}\n  encoded:  ${encoded}`);
  }
  return isEqual;
}

const [directory] = process.argv.slice(2);
if (directory === undefined) {
  console.error('Usage: tsx dev/scripts/checkFrames.ts CAPTURE_DIRECTORY');
  process.exit(2);
}
const results = readdirSync(directory)
  .filter(name => name.startsWith('intervals-') && name.endsWith('.jsonl'))
  .map(name => checkCapture(join(directory, name)));
if (results.length === 0) {
  console.error(`No intervals-*.jsonl file in ${directory}`);
}
process.exitCode = results.length > 0 && results.every(Boolean) ? 0 : 1;
