import { object } from 'yup';
import { defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { documentIdSchema } from './circleSchemas.js';
import { deleteMembership, getMemberCircle } from './membership.js';

export const leaveCircle = defineUserFunction(
  object({ circleId: documentIdSchema.required() }),
  ({ userId, data: { circleId } }) =>
    runContendedTransaction(async (transaction) => {
      deleteMembership(transaction, await getMemberCircle(transaction, circleId, userId), userId);
    }),
);
