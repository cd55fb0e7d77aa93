import { object } from 'yup';
import { firestore } from '../common/admin.js';
import { defineUserFunction } from '../common/callable.js';
import { documentIdSchema } from './circleSchemas.js';
import { deleteMembership, getMemberCircle } from './membership.js';

export const leaveCircle = defineUserFunction(
  object({ circleId: documentIdSchema.required() }),
  ({ userId, data: { circleId } }) =>
    firestore.runTransaction(async (transaction) => {
      deleteMembership(transaction, await getMemberCircle(transaction, circleId, userId), userId);
    }),
);
