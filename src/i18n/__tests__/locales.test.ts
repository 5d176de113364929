import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createI18n } from '../createI18n';
import { LANGUAGES } from '../languages';

const SOURCE_DIRECTORY = join(__dirname, '../..');
const LOCALES_DIRECTORY = join(__dirname, '../locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Read by dev/scripts/generateNativeStrings.ts instead of the app. */
const NATIVE_KEY_PREFIX = 'native.';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language) {
  const text = readFileSync(join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
  return new Map(flattenMessages(JSON.parse(text)));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function countWords(text) {
  return text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/gi)?.length ?? 0;
}

const english = readMessages('en');

function getEnglishText(key) {
  return english.get(key.replace(PLURAL_SUFFIX, '_other'));
}

describe('the English messages', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .join('\n');
  // A key that is built in a template literal matches any name in place of each expression.
  const keyPatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );

  it('have no unused key', () => {
    const unusedKeys = [...english.keys()]
      .map(key => key.replace(PLURAL_SUFFIX, ''))
      .filter(key => !key.startsWith(NATIVE_KEY_PREFIX) && !source.includes(`'${key}'`))
      .filter(key => !keyPatterns.some(pattern => pattern.test(key)));
    expect(unusedKeys).toEqual([]);
  });
});

describe.each(LANGUAGES)('the %s messages', language => {
  const messages = readMessages(language);

  it('have each key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );
    expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
  });

  it('keep the placeholders', () => {
    const changedKeys = [...messages.keys()].filter(
      key =>
        listPlaceholders(messages.get(key)).join() !== listPlaceholders(getEnglishText(key)).join(),
    );
    expect(changedKeys).toEqual([]);
  });

  it('are the only ones that the app loads for that language', async () => {
    const i18n = await createI18n(language);
    expect(Object.keys(i18n.store.data)).toEqual([language]);
    expect(i18n.t('history.empty')).toBe(messages.get('history.empty'));
  });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))('the %s translation', language => {
  it('leaves no sentence empty or in English', () => {
    const untranslated = [...readMessages(language)].filter(
      ([key, text]) =>
        text.trim() === '' || (text === getEnglishText(key) && countWords(text) >= 3),
    );
    expect(untranslated).toEqual([]);
  });
});
