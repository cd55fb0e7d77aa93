import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import { createRefusal, defineUserFunction } from '../common/callable.js';
import { documentIdSchema, inviteCodeSchema } from './circleSchemas.js';
import { deleteMembership, findUserCircle, getDisplayName, getNameField } from './membership.js';
import { runInviteTransaction } from './runInviteTransaction.js';

/** A caller who has a circle must name it in `replacedCircleId`, and leaves it atomically. */
export const redeemInvite = defineUserFunction(
  object({ code: inviteCodeSchema, replacedCircleId: documentIdSchema.nullable() }),
  ({ userId, data: { code, replacedCircleId } }) =>
    runInviteTransaction({ userId, code }, async (transaction, circle) => {
      const displayName = await getDisplayName(transaction, userId);
      const currentCircle = await findUserCircle(transaction, userId);
      if (currentCircle && currentCircle.id !== replacedCircleId) {
        throw createRefusal('already-exists', 'inAnotherCircle', `userId ${userId} has a circle`);
      }
      if (currentCircle) deleteMembership(transaction, currentCircle, userId);
      transaction.update(circle.ref, { memberIds: FieldValue.arrayUnion(userId) });
      transaction.update(circle.ref, getNameField(userId), displayName);
      return { circleId: circle.id };
    }),
);
