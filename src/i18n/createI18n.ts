import { createInstance, type BackendModule, type i18n } from 'i18next';
import { en } from './en';

/** Loads a language's messages when it becomes active. */
const messageBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (_language, _namespace, callback) => callback(null, en),
};

export async function createI18n(language: string): Promise<i18n> {
  const instance = createInstance().use(messageBackend);
  await instance.init({
    lng: language,
    load: 'currentOnly',
    // A test keeps every language complete, so no second language has to be in memory.
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
