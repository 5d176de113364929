import { createInstance, type BackendModule, type i18n } from 'i18next';
import type { Language } from './languages';
import { loadMessages } from './loadMessages';

/** Loads a language's messages when it becomes active. */
const messageBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => {
    loadMessages(language as Language).then(
      messages => callback(null, messages),
      error => callback(error, null),
    );
  },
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
