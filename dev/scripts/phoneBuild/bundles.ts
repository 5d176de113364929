import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { dependencies } from '../../../package.json';
import { listFiles } from './projectFiles';

type Platform = 'android' | 'ios';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> } | undefined>;
}

export const OUTPUT_DIRECTORY = 'build/phone';

const PLATFORMS: Platform[] = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^(test\/|dev\/(?!simulator\/)|(src|dev)\/.*__tests__\/)/;
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function runProgram(path: string, args: string[]): string {
  return execFileSync(path, args, { encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 });
}

function runCli(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runProgram('node_modules/.bin/react-native', [command, ...args]);
}

function listSources(sourceMap: SourceMap): string[] {
  return sourceMap.sources ?? sourceMap.sections?.flatMap(({ map }) => listSources(map)) ?? [];
}

/** Writes `${sourcePath}.hbc`. */
export function compileBytecode(sourcePath: string): void {
  runProgram(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${sourcePath}.hbc`, sourcePath]);
}

export function checkBundle(platform: Platform): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runCli('bundle', {
    platform,
    dev: 'false',
    // As in the Gradle and Xcode builds, hermesc receives an unminified bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': `${OUTPUT_DIRECTORY}/${platform}-assets`,
  });

  const sourceMap: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = listSources(sourceMap).map(path => relative('.', path));
  assert(sources.includes('index.js'), `${bundlePath}.map does not list index.js`);
  const forbiddenSources = sources.filter(path => FORBIDDEN_SOURCE.test(path));
  assert(forbiddenSources.length === 0, `The bundle contains ${forbiddenSources.join(', ')}`);

  compileBytecode(bundlePath);
}

export function checkAutolinking(): void {
  const config: CliConfig = JSON.parse(runCli('config'));
  const nativeLibraries = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativeLibraries) {
    for (const platform of PLATFORMS) {
      assert(config.dependencies[name]?.platforms[platform], `${name} is unlinked on ${platform}`);
    }
  }
}

export function checkCodegen(platform: Platform): void {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}-codegen`;
  runCli('codegen', { platform, outputPath });
  assert(listFiles(outputPath, /\.h$/).length > 0, `Codegen wrote no header to ${outputPath}`);
}
