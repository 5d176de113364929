import { LANGUAGES, type Language } from './languages';

/** Codes that Android reports in place of the current ones. */
const LANGUAGE_ALIASES: Record<string, Language> = {
  iw: 'he',
  in: 'id',
  no: 'nb',
  nn: 'nb',
  tl: 'fil',
};
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

// From the Unicode CLDR week data; every other region starts the week on Monday.
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const SUNDAY_REGIONS =
  `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA
  MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`.split(
    /\s+/,
  );

export interface AppLocale {
  language: Language;
  /** The language with the phone's region, for numbers and dates. */
  formatTag: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}

function getRegion(tag: string): string | undefined {
  return tag.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
}

function findLanguage(tag: string): Language | undefined {
  const [code, ...subtags] = tag.split('-');
  if (code === 'zh') {
    const isTraditionalRegion = subtags.some(subtag =>
      TRADITIONAL_CHINESE_REGIONS.includes(subtag),
    );
    const isTraditional =
      subtags.includes('Hant') || (isTraditionalRegion && !subtags.includes('Hans'));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[code] ?? LANGUAGES.find(language => language === code);
}

function getFirstWeekday(region: string = ''): number {
  if (SATURDAY_REGIONS.includes(region)) {
    return 6;
  }
  return SUNDAY_REGIONS.includes(region) ? 0 : 1;
}

/** Takes `chosenTag` if the app has that language, else the first of `phoneTags` that it has. */
export function resolveLocale(chosenTag: string | null, phoneTags: string[]): AppLocale {
  const preferredTags = chosenTag === null ? phoneTags : [chosenTag, ...phoneTags];
  const language = preferredTags.map(findLanguage).find(found => found !== undefined) ?? 'en';
  const region = phoneTags.map(getRegion).find(found => found !== undefined);
  return {
    language,
    formatTag: region ? `${language}-${region}` : language,
    firstWeekday: getFirstWeekday(region),
  };
}
