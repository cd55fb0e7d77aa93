import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../common/admin.js';
import { createRefusal } from '../common/callable.js';

export const circles = firestore.collection('circles');
export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null };

/** Returns the snapshot of the one circle that contains `userId`, or undefined. */
export async function findUserCircle(transaction, userId) {
  const query = circles.where('memberIds', 'array-contains', userId).limit(1);
  return (await transaction.get(query)).docs[0];
}

/** Returns the snapshot of `circleId`; refuses a `userId` that is not a member. */
export async function getMemberCircle(transaction, circleId, userId) {
  const circle = await transaction.get(circles.doc(circleId));
  if (!circle.get('memberIds')?.includes(userId)) {
    throw createRefusal('permission-denied', 'notMember', `userId ${userId} is not a member`);
  }
  return circle;
}

/** Returns the snapshot of `circleId`; refuses a `userId` that is not its owner. */
export async function getOwnedCircle(transaction, circleId, userId) {
  const circle = await getMemberCircle(transaction, circleId, userId);
  if (circle.get('ownerId') !== userId) {
    throw createRefusal('permission-denied', 'notOwner', `userId ${userId} is not the owner`);
  }
  return circle;
}

export async function getDisplayName(transaction, userId) {
  const profile = await transaction.get(firestore.doc(`users/${userId}`));
  if (!profile.exists) {
    throw createRefusal('failed-precondition', 'noProfile', `users/${userId} does not exist`);
  }
  return profile.get('displayName');
}

export const getNameField = (userId) => new FieldPath('memberNames', userId);

/**
 * Removes `userId` and their share from `circle`. Ownership passes to the earliest remaining
 * member, and a circle without members is deleted.
 */
export function deleteMembership(transaction, circle, userId) {
  const { ownerId, memberIds } = circle.data();
  const remainingIds = memberIds.filter((memberId) => memberId !== userId);
  transaction.delete(firestore.doc(`locationShares/${circle.id}_${userId}`));
  if (remainingIds.length === 0) {
    transaction.delete(circle.ref);
    return;
  }
  transaction.update(circle.ref, getNameField(userId), FieldValue.delete());
  transaction.update(circle.ref, {
    memberIds: remainingIds,
    ownerId: ownerId === userId ? remainingIds[0] : ownerId,
  });
}
