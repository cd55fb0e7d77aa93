import { object } from 'yup';
import { createRefusal, defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { circleNameSchema } from './circleSchemas.js';
import { circles, findUserCircle, getDisplayName, NO_INVITE } from './membership.js';

export const createCircle = defineUserFunction(
  object({ name: circleNameSchema }),
  ({ userId, data: { name } }) =>
    runContendedTransaction(async (transaction) => {
      const displayName = await getDisplayName(transaction, userId);
      if (await findUserCircle(transaction, userId)) {
        throw createRefusal('already-exists', 'inAnotherCircle', `userId ${userId} has a circle`);
      }
      const circleRef = circles.doc();
      transaction.create(circleRef, {
        name,
        ownerId: userId,
        memberIds: [userId],
        memberNames: { [userId]: displayName },
        ...NO_INVITE,
      });
      return { circleId: circleRef.id };
    }),
);
