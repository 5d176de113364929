// Checks as much of the phone builds as is possible without the Android SDK and Xcode.
// Usage: npx tsx dev/scripts/checkPhoneBuild.ts [CHECK...]
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './phoneBuild/androidProject';
import {
  checkAutolinking,
  checkBundle,
  checkCodegen,
  OUTPUT_DIRECTORY,
} from './phoneBuild/bundles';
import { checkIosProject } from './phoneBuild/iosProject';

const CHECKS: Record<string, () => void> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  autolinking: checkAutolinking,
  'android-codegen': () => checkCodegen('android'),
  'ios-codegen': () => checkCodegen('ios'),
  'android-bundle': () => checkBundle('android'),
  'ios-bundle': () => checkBundle('ios'),
};

function runCheck(name: string): void {
  if (!(name in CHECKS)) {
    throw new Error(`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`);
  }
  CHECKS[name]();
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  try {
    runCheck(name);
    console.log(`passed  ${name}`);
  } catch (error) {
    console.error(`FAILED  ${name}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
