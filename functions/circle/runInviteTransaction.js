import { Timestamp } from 'firebase-admin/firestore';
import { firestore } from '../common/admin.js';
import { createRefusal } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { MAX_MEMBER_COUNT } from './circleSchemas.js';
import { circles } from './membership.js';

const MAX_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 60 * 60_000;
// Each conflict means that another join committed, and a circle accepts few of those.
const MAX_TRANSACTION_ATTEMPTS = 2 * MAX_MEMBER_COUNT;

const ERROR_CODES = {
  tooManyAttempts: 'resource-exhausted',
  unknownCode: 'not-found',
  alreadyMember: 'already-exists',
  codeExpired: 'failed-precondition',
  circleFull: 'failed-precondition',
};

function readFailureWindow(attempts, nowMs) {
  return attempts.exists && attempts.get('expiresAt').toMillis() > nowMs
    ? attempts.data()
    : { failureCount: 0, expiresAt: Timestamp.fromMillis(nowMs + FAILURE_WINDOW_MS) };
}

function findRefusalReason(circle, { userId, code }, nowMs) {
  if (!circle?.exists) return 'unknownCode';
  const { memberIds, inviteCode, inviteExpiresAt } = circle.data();
  if (inviteCode !== code || inviteExpiresAt.toMillis() <= nowMs) return 'codeExpired';
  if (memberIds.includes(userId)) return 'alreadyMember';
  return memberIds.length >= MAX_MEMBER_COUNT ? 'circleFull' : null;
}

/**
 * Runs `handleCircle(transaction, circle)` if `code` admits `userId`, and returns its result.
 * Otherwise it commits the failure to the user's rate limit and then throws the refusal.
 */
export async function runInviteTransaction({ userId, code }, handleCircle) {
  async function attemptInvite(transaction) {
    const nowMs = Date.now();
    const [attempts, invite] = await transaction.getAll(
      firestore.doc(`inviteAttempts/${userId}`),
      firestore.doc(`invites/${code}`),
    );
    const { failureCount, expiresAt } = readFailureWindow(attempts, nowMs);
    if (failureCount >= MAX_FAILURE_COUNT) return { reason: 'tooManyAttempts' };
    const circle = invite.exists
      ? await transaction.get(circles.doc(invite.get('circleId')))
      : null;
    const reason = findRefusalReason(circle, { userId, code }, nowMs);
    if (!reason) return { result: await handleCircle(transaction, circle) };
    transaction.set(attempts.ref, { failureCount: failureCount + 1, expiresAt });
    return { reason };
  }

  const { reason, result } = await runContendedTransaction(attemptInvite, {
    maxAttempts: MAX_TRANSACTION_ATTEMPTS,
  });
  if (reason) throw createRefusal(ERROR_CODES[reason], reason, `code ${code} refused: ${reason}`);
  return result;
}
