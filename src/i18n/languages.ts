/** Each language of the app, with its name in that language. */
export const LANGUAGE_NAMES = {
  af: 'Afrikaans', id: 'Bahasa Indonesia', ms: 'Bahasa Melayu', ca: 'Català', cs: 'Čeština', da: 'Dansk', de: 'Deutsch', et: 'Eesti',
  en: 'English', es: 'Español', fil: 'Filipino', fr: 'Français', hr: 'Hrvatski', is: 'Íslenska', it: 'Italiano', sw: 'Kiswahili',
  lv: 'Latviešu', lt: 'Lietuvių', hu: 'Magyar', nl: 'Nederlands', nb: 'Norsk bokmål', pl: 'Polski', pt: 'Português', ro: 'Română',
  sk: 'Slovenčina', sl: 'Slovenščina', fi: 'Suomi', sv: 'Svenska', vi: 'Tiếng Việt', tr: 'Türkçe', el: 'Ελληνικά', bg: 'Български',
  ru: 'Русский', sr: 'Српски', uk: 'Українська', he: 'עברית', ur: 'اردو', ar: 'العربية', fa: 'فارسی', hi: 'हिन्दी', bn: 'বাংলা',
  ta: 'தமிழ்', th: 'ไทย', ko: '한국어', ja: '日本語', 'zh-Hans': '简体中文', 'zh-Hant': '繁體中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
