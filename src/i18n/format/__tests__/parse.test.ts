import { parseDurationTenths, parseNumber } from '../parse';

it.each([
  ['500', 500],
  [' 1.5 ', 1.5],
  ['1,5', 1.5],
  ['', null],
  ['-3', null],
  ['1e3', null],
])('parses the number "%s" as %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each([
  ['45', 450],
  ['2:00.5', 1205],
  ['2:00,5', 1205],
  ['1:02:03', 37_230],
  ['0:90', 900],
  ['1:90', null],
  ['2:', null],
  ['1:2:3:4', null],
])('parses the duration "%s" as %s tenths', (text, expected) => {
  expect(parseDurationTenths(text)).toBe(expected);
});
