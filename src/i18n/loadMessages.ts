import type { ResourceKey } from 'i18next';
import type { Language } from './languages';

type MessageLoader = () => Promise<{ default: ResourceKey }>;

// Metro needs a literal path in each import. It evaluates a file only when it is imported.
const MESSAGE_LOADERS: Partial<Record<Language, MessageLoader>> = {
  en: async () => ({ default: (await import('./en')).en }),
  ar: () => import('./locales/ar.json'),
  da: () => import('./locales/da.json'),
  de: () => import('./locales/de.json'),
  es: () => import('./locales/es.json'),
  fi: () => import('./locales/fi.json'),
  fr: () => import('./locales/fr.json'),
  it: () => import('./locales/it.json'),
  ja: () => import('./locales/ja.json'),
  nb: () => import('./locales/nb.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  pt: () => import('./locales/pt.json'),
  sv: () => import('./locales/sv.json'),
  ta: () => import('./locales/ta.json'),
};

export async function loadMessages(language: Language): Promise<ResourceKey> {
  return (await (MESSAGE_LOADERS[language] ?? MESSAGE_LOADERS.en!)()).default;
}
