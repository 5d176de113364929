import { createInstance, type i18n } from 'i18next';
import { en } from './en';

export async function createI18n(language: string): Promise<i18n> {
  const instance = createInstance();
  await instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
