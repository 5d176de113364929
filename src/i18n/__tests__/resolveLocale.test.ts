import { resolveLocale } from '../resolveLocale';

describe('resolveLocale', () => {
  it.each([
    [['de-AT'], 'de'],
    [['cy-GB', 'fr-FR'], 'fr'],
    [['cy-GB'], 'en'],
    [['iw-IL'], 'he'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [[], 'en'],
  ])('maps the phone languages %j to %s', (phoneTags, expected) => {
    expect(resolveLocale(null, phoneTags).language).toBe(expected);
  });

  it('formats a chosen language with the region of the phone', () => {
    expect(resolveLocale('fr', ['de-CH']).formatTag).toBe('fr-CH');
  });

  it.each([
    ['en-GB', 1],
    ['en-US', 0],
    ['ar-EG', 6],
  ])('starts the week of %s on day %d', (tag, expected) => {
    expect(resolveLocale(null, [tag]).firstWeekday).toBe(expected);
  });
});
