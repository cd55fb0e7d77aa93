import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { generateInviteCode } from '../../functions/circle/generateInviteCode.js';
import { getAdminFirestore } from './emulatorAdmin.js';

const HOUR_MS = 60 * 60_000;

/**
 * Writes a circle of `accounts`, owned by the first, with a code created `inviteAgeHours` ago.
 * Returns `{ circleId, code }`.
 */
export async function seedCircle(accounts, { name = 'Family', inviteAgeHours = 0 } = {}) {
  const circleId = randomUUID();
  const code = generateInviteCode();
  await getAdminFirestore()
    .doc(`circles/${circleId}`)
    .set({
      name,
      ownerId: accounts[0].uid,
      memberIds: accounts.map(({ uid }) => uid),
      memberNames: Object.fromEntries(accounts.map(({ uid, displayName }) => [uid, displayName])),
      inviteCode: code,
      inviteExpiresAt: Timestamp.fromMillis(Date.now() + (48 - inviteAgeHours) * HOUR_MS),
    });
  await getAdminFirestore().doc(`invites/${code}`).set({ circleId });
  return { circleId, code };
}

/** Writes a share that is `ageMs` old; it is paused when `position` is omitted. */
export async function seedShare(circleId, userId, { position, ageMs = 0, battery = 50 } = {}) {
  const updatedAt = Timestamp.fromMillis(Date.now() - ageMs);
  await getAdminFirestore()
    .doc(`locationShares/${circleId}_${userId}`)
    .set({
      circleId,
      userId,
      battery,
      updatedAt,
      sharing: Boolean(position),
      ...(position && { ...position, accuracy: 8, speed: 1.2, positionAt: updatedAt }),
    });
}

export async function readDocument(path) {
  return (await getAdminFirestore().doc(path).get()).data();
}
