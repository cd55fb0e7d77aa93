import { inviteCodeSchema } from '../../functions/circle/circleSchemas.js';
import { generateInviteCode } from '../../functions/circle/generateInviteCode.js';
import { extractInviteCode, formatInviteMessage } from './circleMessages.js';

test.each([
  'acd346',
  ' ACD 346\n',
  'acd-346',
  formatInviteMessage('invite code: XXXXXX', 'ACD346'),
])('reads the code from %p', (text) =>
  expect(inviteCodeSchema.validateSync(extractInviteCode(text))).toBe('ACD346'),
);

test.each(['', 'ACD34', 'ACD3467', 'ACD/46', null])('refuses the code %p', (text) =>
  expect(inviteCodeSchema.isValidSync(text)).toBe(false),
);

test('generates codes without look-alike characters', () => {
  const codes = Array.from({ length: 500 }, generateInviteCode);
  expect(codes.filter((code) => !/^[^0O1IL2Z5S8B]{6}$/.test(code))).toEqual([]);
});
