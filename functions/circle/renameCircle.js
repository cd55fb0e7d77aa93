import { object } from 'yup';
import { defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { circleNameSchema, documentIdSchema } from './circleSchemas.js';
import { getOwnedCircle } from './membership.js';

export const renameCircle = defineUserFunction(
  object({ circleId: documentIdSchema.required(), name: circleNameSchema }),
  ({ userId, data: { circleId, name } }) =>
    runContendedTransaction(async (transaction) => {
      const circle = await getOwnedCircle(transaction, circleId, userId);
      transaction.update(circle.ref, { name });
    }),
);
