import {
  collection,
  doc,
  limit,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
} from 'firebase/firestore';
import { MAX_MEMBER_COUNT } from '../../../functions/circle/circleSchemas.js';

function readCircle(snapshot) {
  const { inviteExpiresAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id, inviteExpiresAtMs: inviteExpiresAt?.toMillis() ?? null };
}

function readShare({ sharing, lat, lon, accuracy, speed, battery, positionAt, updatedAt }) {
  const updatedAtMs = updatedAt.toMillis();
  return {
    isPaused: !sharing,
    position: sharing ? { lat, lon, accuracy } : null,
    speedMps: speed ?? null,
    batteryPercent: battery,
    // The fix time excludes the delay of the write; the server time bounds a fast device clock.
    seenAtMs: sharing ? Math.min(positionAt.toMillis(), updatedAtMs) : updatedAtMs,
  };
}

function createPositionFields({ lat, lon, accuracy, speed, t }) {
  return { lat, lon, accuracy, speed, positionAt: Timestamp.fromMillis(t) };
}

/** Offline, a listener delivers a cached snapshot that can be empty; its content is ignored. */
function observeQuery(documentQuery, readDocuments, { onValue, onDisconnect, onError }) {
  return onSnapshot(
    documentQuery,
    { includeMetadataChanges: true },
    ({ metadata, docs }) => (metadata.fromCache ? onDisconnect() : onValue(readDocuments(docs))),
    onError,
  );
}

/** The circle's Firestore access. Each `observe` function returns the function that ends it. */
export function createCircleBackend({ firestore }) {
  return {
    observeCircle: (userId, handlers) =>
      observeQuery(
        query(
          collection(firestore, 'circles'),
          where('memberIds', 'array-contains', userId),
          limit(1),
        ),
        ([circle]) => (circle ? readCircle(circle) : null),
        handlers,
      ),

    observeShares: (circleId, handlers) =>
      observeQuery(
        query(
          collection(firestore, 'locationShares'),
          where('circleId', '==', circleId),
          limit(MAX_MEMBER_COUNT),
        ),
        (shares) =>
          Object.fromEntries(shares.map((share) => [share.get('userId'), readShare(share.data())])),
        handlers,
      ),

    /**
     * Writes the user's share, paused when `position` is null, if `shouldWrite(isPausedOnServer)`
     * is true, and resolves with that value. A transaction is never queued offline, and its commit
     * fails if another write came after its read, so a late position cannot replace a pause.
     */
    writeShare({ circleId, userId, position, batteryPercent, shouldWrite }) {
      const shareRef = doc(firestore, 'locationShares', `${circleId}_${userId}`);
      return runTransaction(
        firestore,
        async (transaction) => {
          const share = await transaction.get(shareRef);
          if (!shouldWrite(share.get('sharing') === false)) return false;
          transaction.set(shareRef, {
            userId,
            circleId,
            sharing: position !== null,
            battery: batteryPercent,
            updatedAt: serverTimestamp(),
            ...(position && createPositionFields(position)),
          });
          return true;
        },
        // A position is superseded by the next fix; a pause may have to follow one in flight.
        { maxAttempts: position ? 1 : 3 },
      );
    },
  };
}
