import { FieldValue } from 'firebase-admin/firestore';
import { string } from 'yup';
import { firestore } from '../common/admin.js';
import { createRefusal } from '../common/callable.js';

const SHARE_ID_PATTERN = /^[\w-]{22}$/;

export const RECORD_ADDRESS_FIELDS = {
  kind: string().required().oneOf(['track', 'route']),
  recordId: string()
    .required()
    .matches(/^[A-Za-z0-9][\w-]{0,63}$/),
};

export const getShareRef = (shareId) => firestore.doc(`shares/${shareId}`);

/** Returns the snapshot of a track or route that `userId` owns and has not deleted. */
export async function readOwnedRecord(transaction, userId, { kind, recordId }) {
  const snapshot = await transaction.get(firestore.doc(`${kind}s/${recordId}`));
  if (snapshot.get('ownerId') !== userId || snapshot.get('isDeleted')) {
    throw createRefusal('not-found', 'recordNotFound', `recordId ${recordId} is not available`);
  }
  return snapshot;
}

/** Changes `shareId` as a synced write, so that the owner's other devices receive it. */
export async function writeShareId(transaction, record, shareId) {
  const headRef = firestore.doc(`syncHeads/${record.get('ownerId')}`);
  // Reading the head serializes this commit with those of the owner's devices.
  await transaction.get(headRef);
  const updatedAt = FieldValue.serverTimestamp();
  transaction.update(record.ref, { shareId, updatedAt });
  transaction.set(headRef, { updatedAt });
}

/** Returns the public fields of a share, or null when it is unknown, revoked or deleted. */
export async function readPublicShare(shareId) {
  if (typeof shareId !== 'string' || !SHARE_ID_PATTERN.test(shareId)) return null;
  const share = (await getShareRef(shareId).get()).data();
  // A tombstone has no shareId, so the link ends with the deletion and not with its clean-up.
  const record = share && (await firestore.doc(share.recordPath).get()).data();
  if (record?.shareId !== shareId) return null;
  const { kind, units, points, profile, distanceM, gainM, maxEleM } = share;
  const { name, activity = null } = record;
  return { name, kind, activity, units, points, profile, distanceM, gainM, maxEleM };
}
