// Starts Metro, the browser preview and the logbook server. The app runs on if the server cannot.
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { existsSync } from 'node:fs';

const commands: ConcurrentlyCommandInput[] = [
  { name: 'metro', command: 'npm run -s start -- --no-interactive' },
  {
    name: 'preview',
    command: 'npm run -s preview -- --clearScreen false',
    env: { VITE_LOGBOOK_URL: process.env.VITE_LOGBOOK_URL ?? 'http://localhost:8000' },
  },
];

if (existsSync('server/.venv')) {
  commands.push({ name: 'server', command: '.venv/bin/python -u -m dev.run', cwd: 'server' });
} else {
  console.warn('The logbook server is not started: install its packages as the README describes.');
}

concurrently(commands, { prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
