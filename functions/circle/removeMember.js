import { object } from 'yup';
import { createRefusal, defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { documentIdSchema } from './circleSchemas.js';
import { deleteMembership, getOwnedCircle, NO_INVITE } from './membership.js';

/** Also cancels the current code, which the removed member has been able to read. */
export const removeMember = defineUserFunction(
  object({ circleId: documentIdSchema.required(), memberId: documentIdSchema.required() }),
  ({ userId, data: { circleId, memberId } }) =>
    runContendedTransaction(async (transaction) => {
      const circle = await getOwnedCircle(transaction, circleId, userId);
      if (memberId === userId || !circle.get('memberIds').includes(memberId)) {
        throw createRefusal(
          'not-found',
          'unknownMember',
          `memberId ${memberId} is not another member of circleId ${circleId}`,
        );
      }
      deleteMembership(transaction, circle, memberId);
      transaction.update(circle.ref, NO_INVITE);
    }),
);
