import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { parseArgs } from 'node:util';

/** With the argument `--check`, writes nothing and fails the process if a file is out of date. */
export function writeGeneratedFiles(contentByPath: Record<string, string>): void {
  const { values } = parseArgs({ options: { check: { type: 'boolean', default: false } } });
  for (const [path, content] of Object.entries(contentByPath)) {
    if (!values.check) {
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is out of date. Run: npx tsx ${relative('.', process.argv[1])}`);
      process.exitCode = 1;
    }
  }
}
