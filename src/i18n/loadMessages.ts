import type { ResourceKey } from 'i18next';
import type { Language } from './languages';

type MessageLoader = () => Promise<{ default: ResourceKey }>;

// Metro needs a literal path in each import. It evaluates a file only when it is imported.
const MESSAGE_LOADERS: Partial<Record<Language, MessageLoader>> = {
  ar: () => import('./locales/ar.json'),
  bn: () => import('./locales/bn.json'),
  cs: () => import('./locales/cs.json'),
  da: () => import('./locales/da.json'),
  de: () => import('./locales/de.json'),
  el: () => import('./locales/el.json'),
  en: () => import('./locales/en.json'),
  es: () => import('./locales/es.json'),
  fa: () => import('./locales/fa.json'),
  fi: () => import('./locales/fi.json'),
  fr: () => import('./locales/fr.json'),
  he: () => import('./locales/he.json'),
  hi: () => import('./locales/hi.json'),
  hu: () => import('./locales/hu.json'),
  it: () => import('./locales/it.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  nb: () => import('./locales/nb.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  pt: () => import('./locales/pt.json'),
  ro: () => import('./locales/ro.json'),
  ru: () => import('./locales/ru.json'),
  sk: () => import('./locales/sk.json'),
  sv: () => import('./locales/sv.json'),
  ta: () => import('./locales/ta.json'),
  th: () => import('./locales/th.json'),
  tr: () => import('./locales/tr.json'),
  uk: () => import('./locales/uk.json'),
  ur: () => import('./locales/ur.json'),
};

export async function loadMessages(language: Language): Promise<ResourceKey> {
  return (await (MESSAGE_LOADERS[language] ?? MESSAGE_LOADERS.en!)()).default;
}
