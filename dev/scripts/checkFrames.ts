import assert from 'node:assert/strict';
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
import { runScript } from '../node/commandLine';
import { createCommandInterpreter, parseCommands } from '../simulator/commandParser';
import { MACHINE_PROFILES } from '../simulator/machines';

/** Reads the workouts out of `writes`, and returns the writes that the app makes for them. */
function reencodeWrites(writes: Uint8Array[]): Uint8Array[] {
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
  const encoded = reencodeWrites(writes).map(bytesToHex).join(' ');
  const isEqual = writes.length > 0 && encoded === recorded;
  console.log(`${isEqual ? 'ok  ' : 'FAIL'} ${path}: ${writes.length} writes`);
  if (!isEqual) {
    console.log(`  recorded: ${recorded}\n  encoded:  ${encoded}`);
  }
  return isEqual;
}

async function checkFrames([directory]: string[]): Promise<void> {
  assert.ok(directory, 'Usage: tsx dev/scripts/checkFrames.ts CAPTURE_DIRECTORY');
  const names = readdirSync(directory).filter(name => /^intervals-.*\.jsonl$/.test(name));
  assert.ok(names.length > 0, `${directory} has no intervals-*.jsonl file`);
  const failureCount = names.filter(name => !checkCapture(join(directory, name))).length;
  assert.ok(failureCount === 0, `${failureCount} of ${names.length} captures differ`);
}

runScript(checkFrames);
