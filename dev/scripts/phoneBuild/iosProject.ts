import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { version } from '../../../package.json';
import { assertFileExists, findCaptures, listFiles, readXml } from './projectFiles';

// Neither package has type definitions.
const plist: { parse(text: string): Record<string, unknown> } = require('plist');
const xcode: { project(path: string): { parseSync(): void } } = require('xcode');

const APP_DIRECTORY = 'ios/Splitline';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const PROJECT_DIRECTORY = 'ios/Splitline.xcodeproj';

function checkXcodeProject(): void {
  const path = `${PROJECT_DIRECTORY}/project.pbxproj`;
  xcode.project(path).parseSync();
  const text = readFileSync(path, 'utf8');

  const definedIds = new Set(findCaptures(text, /^\t\t([0-9A-F]{24})\b/gm));
  const undefinedIds = findCaptures(text, /\b([0-9A-F]{24})\b/g).filter(id => !definedIds.has(id));
  assert(undefinedIds.length === 0, `${path} has undefined ids: ${undefinedIds.join(', ')}`);

  // The other paths are build products and files that CocoaPods creates.
  for (const filePath of findCaptures(text, /path = ((?:Splitline|\.\.)\/[^;]+);/g)) {
    assertFileExists(`ios/${filePath}`);
  }
  assert.deepEqual(
    [...new Set(findCaptures(text, /MARKETING_VERSION = ([^;]+);/g))],
    [version],
    `MARKETING_VERSION differs from the version ${version} in package.json`,
  );
}

function checkAssetCatalog(): void {
  for (const path of listFiles(ASSET_CATALOG, /Contents\.json$/)) {
    const contents: { images?: { filename: string }[] } = JSON.parse(readFileSync(path, 'utf8'));
    contents.images?.forEach(image => assertFileExists(`${dirname(path)}/${image.filename}`));
  }
  const storyboard = readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
  for (const name of findCaptures(storyboard, /<image name="(\w+)"/g)) {
    assertFileExists(`${ASSET_CATALOG}/${name}.imageset`);
  }
  for (const name of findCaptures(storyboard, /<namedColor name="(\w+)"/g)) {
    assertFileExists(`${ASSET_CATALOG}/${name}.colorset`);
  }
}

function checkPropertyLists(): void {
  plist.parse(readXml(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`));
  const infoPlist = plist.parse(readXml(`${APP_DIRECTORY}/Info.plist`));
  const fontPaths = readdirSync('assets/fonts')
    .filter(name => name.endsWith('.ttf'))
    .map(name => `fonts/${name}`)
    .sort();
  assert.deepEqual(infoPlist.UIAppFonts, fontPaths, `UIAppFonts must list ${fontPaths.join(', ')}`);
}

export function checkIosProject(): void {
  checkXcodeProject();
  checkAssetCatalog();
  checkPropertyLists();
  listFiles(PROJECT_DIRECTORY, /\.xcscheme$/).forEach(readXml);
}
