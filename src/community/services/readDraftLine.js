import { createDraftLine } from '../postDraft.js';

/** Resolves with a new draft line for the track or route `record`. */
export async function readDraftLine({ library, platform }, record, hidesEnds) {
  const points = await library.readPoints(record);
  return createDraftLine({ id: platform.createId(), record, points, hidesEnds });
}
