import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SaxesParser } from 'saxes';

export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

export function assertFileExists(path: string): void {
  assert(existsSync(path), `${path} is referenced but does not exist`);
}

/** Throws if the file is not well-formed XML or uses an undeclared namespace prefix. */
export function readXml(path: string): string {
  const text = readFileSync(path, 'utf8');
  new SaxesParser({ xmlns: true, fileName: path }).write(text).close();
  return text;
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
