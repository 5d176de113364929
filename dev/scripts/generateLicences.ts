// Writes the licence notices that the About screen shows. With --check, fails if they are stale.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { writeGeneratedFiles } from '../node/generatedFiles';

const OUTPUT_PATH = 'src/data/generated/licences.json';
const FONT_PACKAGES: Record<string, string> = {
  Inter: '@expo-google-fonts/inter',
  'Barlow Semi Condensed': '@expo-google-fonts/barlow-semi-condensed',
};

interface Notice {
  name: string;
  licence: string;
  text: string;
}

function readPackageNotice(name: string): Notice {
  const directory = join('node_modules', name);
  const { license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory)
    .sort()
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8').trim() : license;
  return { name, licence: license, text };
}

function readFontNotice([name, packageName]: [string, string]): Notice {
  const text = readFileSync(join('node_modules', packageName, 'LICENSE_FONT'), 'utf8').trim();
  return { name, licence: 'OFL-1.1', text };
}

const notices = [
  ...Object.entries(FONT_PACKAGES).map(readFontNotice),
  ...Object.keys(dependencies).map(readPackageNotice),
];
writeGeneratedFiles({ [OUTPUT_PATH]: `${JSON.stringify(notices, null, 2)}\n` });
