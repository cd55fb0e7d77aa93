import { formatList } from './formatList.js';

test.each([
  [['Jo'], 'Jo'],
  [['Jo', 'Sam'], 'Jo and Sam'],
  [['Jo', 'Sam', 'Robin'], 'Jo, Sam and Robin'],
])('joins %j into a phrase', (items, expected) => expect(formatList(items)).toBe(expected));
