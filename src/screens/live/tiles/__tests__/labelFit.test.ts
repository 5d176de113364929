import { fitLabel } from '../labelFit';

test.each([
  [140, 'label', 1],
  [80, 'small', 1],
  [60, 'small', 2],
])('in %d dp "Drive length" takes the variant %s on %d lines', (width, variant, lineCount) => {
  expect(fitLabel('Drive length', width, 'label', 1)).toMatchObject({ variant, lineCount });
});

test('a larger text scale needs more width', () => {
  expect(fitLabel('Drive length', 110, 'label', 1.3).variant).toBe('small');
});

test('a word that is wider than its tile takes a smaller font', () => {
  expect(fitLabel('Durchzuglänge', 70, 'label', 1).fontSize).toBeLessThan(
    fitLabel('Drive length', 70, 'label', 1).fontSize,
  );
});

test('a Japanese character counts as wider than a Latin one', () => {
  expect(fitLabel('ストロークレート', 70, 'label', 1).lineCount).toBe(2);
});
