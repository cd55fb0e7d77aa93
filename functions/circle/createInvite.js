import { Timestamp } from 'firebase-admin/firestore';
import { object } from 'yup';
import { firestore } from '../common/admin.js';
import { defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { documentIdSchema, INVITE_LIFETIME_HOURS } from './circleSchemas.js';
import { generateInviteCode } from './generateInviteCode.js';
import { getMemberCircle } from './membership.js';

const HOUR_MS = 60 * 60_000;
// The invite document outlives its code, so that an old code is reported as expired, not unknown.
const INVITE_RETENTION_MS = 90 * 24 * HOUR_MS;

async function findUnusedInviteRef(transaction) {
  const invite = await transaction.get(firestore.doc(`invites/${generateInviteCode()}`));
  return invite.exists ? findUnusedInviteRef(transaction) : invite.ref;
}

/** Replaces the circle's code. Any member may call it. */
export const createInvite = defineUserFunction(
  object({ circleId: documentIdSchema.required() }),
  ({ userId, data: { circleId } }) =>
    runContendedTransaction(async (transaction) => {
      const circle = await getMemberCircle(transaction, circleId, userId);
      const inviteRef = await findUnusedInviteRef(transaction);
      const nowMs = Date.now();
      transaction.create(inviteRef, {
        circleId,
        deleteAt: Timestamp.fromMillis(nowMs + INVITE_RETENTION_MS),
      });
      transaction.update(circle.ref, {
        inviteCode: inviteRef.id,
        inviteExpiresAt: Timestamp.fromMillis(nowMs + INVITE_LIFETIME_HOURS * HOUR_MS),
      });
      return { code: inviteRef.id };
    }),
);
