import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first: it starts no browser interface, so it needs far less CPU. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name))).find(
      candidate => existsSync(candidate),
    );
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--mute-audio'],
  };
}
