import { callFunction } from '../../core/firebase.js';
import { selectUnits } from '../../core/settingsSlice.js';
import { createElevationProfile } from '../../geo/elevationProfile.js';
import { getLineStats } from '../../geo/lineStats.js';
import { selectRecord } from '../../tracks/librarySlice.js';

const PROFILE_SAMPLE_COUNT = 120;

export const getShareUrl = (firebase, shareId) => `${firebase.functionsUrl}/viewShare/${shareId}`;

/** Publishes `publishedPoints`, the result of createPublishedLine, and stores the `shareId`. */
export async function createShareLink({ firebase, store, library, sync }, record, publishedPoints) {
  // The function shares only a record that the account holds.
  if (selectRecord(store.getState(), record.id).syncState === 'pending') await sync.requestSync();
  const { shareId } = await callFunction(firebase, 'createShare', {
    kind: record.kind,
    recordId: record.id,
    units: selectUnits(store.getState()),
    points: publishedPoints,
    profile: createElevationProfile(publishedPoints, PROFILE_SAMPLE_COUNT).map(({ ele }) => ele),
    ...getLineStats(publishedPoints),
  });
  await library.setShareId(record.id, shareId);
}

export async function revokeShareLink({ firebase, library }, record) {
  await callFunction(firebase, 'revokeShare', { kind: record.kind, recordId: record.id });
  await library.setShareId(record.id, null);
}
