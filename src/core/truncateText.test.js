import { truncateText } from './truncateText.js';

test.each([
  ['Ridge', 5, 'Ridge'],
  ['Ridge camp', 6, 'Ridge'],
  ['Camp🏕', 5, 'Camp'],
])('%j cut to %d units is %j', (text, maxLength, expectedText) => {
  expect(truncateText(text, maxLength)).toBe(expectedText);
});
