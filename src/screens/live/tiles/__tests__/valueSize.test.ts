import { computeValueFontSize, fitValue, measureValueEm } from '../valueSize';

const BOX = { width: 146, height: 100 };
const TIME = { widestText: '88:88', suffixWidth: 0 };

test('the size stays constant as digits are added', () => {
  expect(computeValueFontSize(BOX, { ...TIME, text: '0:01' })).toBe(
    computeValueFontSize(BOX, { ...TIME, text: '59:59' }),
  );
});

test('a text beyond the widest ordinary one still fits', () => {
  const fontSize = computeValueFontSize(BOX, { ...TIME, text: '10:00:00' });

  expect(fontSize * measureValueEm('10:00:00')).toBeLessThanOrEqual(BOX.width);
});

test('the suffix keeps its width', () => {
  const fontSize = computeValueFontSize(BOX, { ...TIME, text: '0:01', suffixWidth: 40 });

  expect(fontSize * measureValueEm('88:88')).toBeLessThanOrEqual(BOX.width - 40);
});

test('a low box limits the size to its height', () => {
  expect(computeValueFontSize({ width: 400, height: 30 }, { ...TIME, text: '0:01' })).toBe(30);
});

it('leaves out a unit that would make the digits illegible', () => {
  const extent = { text: '24', widestText: '99', suffixWidth: 50 };
  expect(fitValue({ width: 60, height: 32 }, extent)).toEqual({ fontSize: 28, hasSuffix: false });
});

it('keeps the unit of a value that is small only because its box is low', () => {
  const extent = { text: '24', widestText: '99', suffixWidth: 50 };
  expect(fitValue({ width: 120, height: 14 }, extent)).toEqual({ fontSize: 14, hasSuffix: true });
});
