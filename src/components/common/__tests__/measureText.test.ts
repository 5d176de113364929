import { protectMeasures } from '../measureText';

test('a number is joined to its unit by a no-break space', () => {
  expect(protectMeasures('A faster 2,000 m', 'ltr')).toBe('A faster 2,000\u00a0m');
});

test('a word that starts like a unit is not joined', () => {
  expect(protectMeasures('30 minutes', 'ltr')).toBe('30 minutes');
});

test.each(['4 × 500\u00a0m', '1:58.9 /500\u00a0m', '/km', '−2.9 s', 'PM5 430000001 Row'])(
  '%s is isolated as a whole in right-to-left text',
  measure => {
    expect(protectMeasures(`هدف ${measure} اليوم`, 'rtl')).toBe(`هدف \u2066${measure}\u2069 اليوم`);
  },
);

test('facts that a dot separates are isolated singly', () => {
  expect(protectMeasures('هدف 7:42 · 203 W', 'rtl')).toBe(
    'هدف \u20667:42\u2069 · \u2066203 W\u2069',
  );
});

test('each line of a text without right-to-left letters is isolated as a whole', () => {
  expect(protectMeasures('Hard.\nFaded!', 'rtl')).toBe('\u2066Hard.\u2069\n\u2066Faded!\u2069');
});
