import { object } from 'yup';
import { defineUserFunction } from '../common/callable.js';
import { inviteCodeSchema } from './circleSchemas.js';
import { runInviteTransaction } from './runInviteTransaction.js';

/** Names the people who would see the caller's position. Refuses exactly as redeemInvite does. */
export const previewInvite = defineUserFunction(
  object({ code: inviteCodeSchema }),
  ({ userId, data: { code } }) =>
    runInviteTransaction({ userId, code }, (transaction, circle) => {
      const { name, memberIds, memberNames } = circle.data();
      return { circleName: name, memberNames: memberIds.map((memberId) => memberNames[memberId]) };
    }),
);
