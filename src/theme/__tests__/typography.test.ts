import { estimateLongestWordWidth } from '../typography';

// The widths are those of Noto Sans Tamil Bold at size 100.
it.each([
  ['தானே', 375],
  ['அமைப்புகள்', 719],
  ['பயிற்சி', 426],
])('estimates the Tamil word %s at its width or up to a third more', (word, width) => {
  const ratio = estimateLongestWordWidth(word, 100) / width;

  expect(ratio).toBeGreaterThanOrEqual(1);
  expect(ratio).toBeLessThan(4 / 3);
});

it('measures only the longest word', () => {
  expect(estimateLongestWordWidth('Auto-disconnect after', 15)).toBe(
    estimateLongestWordWidth('disconnect', 15),
  );
});
