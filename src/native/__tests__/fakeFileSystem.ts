import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// A fake of @dr.pogodin/react-native-fs on a temporary directory, whose name needs URL encoding.

export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'splitline caches '));
export const { appendFile, stat, writeFile, rename: moveFile } = fs;
export const exists = async path => existsSync(path);
export const mkdir = path => fs.mkdir(path, { recursive: true });
export const unlink = path => fs.rm(path, { recursive: true });

/** Fails at the end of the file as on Android, and reads everything for length 0 as on iOS. */
export async function read(path, length, position, encoding) {
  const content = await fs.readFile(path);
  if (position >= content.length) {
    throw new Error('ArrayIndexOutOfBoundsException');
  }
  return content.subarray(position, length ? position + length : undefined).toString(encoding);
}
