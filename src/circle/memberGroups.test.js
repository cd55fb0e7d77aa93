import { createShare } from '../../test/helpers/circleState.js';
import { groupMembers } from './memberGroups.js';

const JO = { name: 'Jo', ...createShare() };
const SAM = { name: 'Sam', ...createShare({ northM: 100 }) };
const ROBIN = { name: 'Robin', ...createShare({ northM: 5000 }) };

test('groups members whose markers overlap', () => {
  expect(groupMembers([JO, ROBIN, SAM], 13)).toEqual([[JO, SAM], [ROBIN]]);
});

test('separates the same members at a higher zoom', () => {
  expect(groupMembers([JO, SAM], 17)).toEqual([[JO], [SAM]]);
});

test('omits a member without a position', () => {
  expect(groupMembers([createShare({ isPaused: true }), JO], 13)).toEqual([[JO]]);
});
