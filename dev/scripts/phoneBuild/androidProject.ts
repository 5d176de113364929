import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { SOUND_NAMES } from '../../../src/services/platform/feedback';
import { assertFileExists, findCaptures, listFiles, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
/** The prefix of the resources that the AppCompat library supplies. */
const APPCOMPAT_PREFIX = '/abc_';

/** Returns the resources that the file defines, each as `type/name`. */
function listDefinedResources(path: string): string[] {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`${type}/${parse(path).name}`];
  }
  const definitions = readXml(path).matchAll(/<(color|string|style) name="([^"]+)"/g);
  return [...definitions].map(([, valueType, name]) => `${valueType}/${name}`);
}

export function checkAndroidProject(): void {
  const resourcePaths = listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/);
  const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
  const references = [MANIFEST, ...resourcePaths].flatMap(path =>
    findCaptures(readXml(path), /[">]@(\w+\/\w+)/g),
  );
  const notificationIcons = findCaptures(
    readFileSync('src/native/backgroundService.ts', 'utf8'),
    /smallIcon: '(\w+)'/g,
  ).map(name => `drawable/${name}`);
  const missingResources = [...references, ...notificationIcons].filter(
    reference => !definedResources.has(reference) && !reference.includes(APPCOMPAT_PREFIX),
  );
  assert(missingResources.length === 0, `Undefined resources: ${missingResources.join(', ')}`);

  for (const className of findCaptures(readXml(MANIFEST), /android:name="\.(\w+)"/g)) {
    assertFileExists(`${MAIN_DIRECTORY}/java/app/splitline/${className}.kt`);
  }
  SOUND_NAMES.forEach(name => assertFileExists(`assets/sounds/${name}.wav`));
}
