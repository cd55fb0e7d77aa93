import { selectRecordsById } from '../../tracks/librarySlice.js';
import { getLineVersion, hasNewLine, hasUnsyncedChanges, mergeRecords } from '../recordMerge.js';

// Encoded points are ASCII, so this is a quarter of Firestore's document limit.
const CHUNK_LENGTH = 250_000;

/** Moves one record and its points between the library and the account. */
export function createRecordTransfer({ store, library, remote }) {
  // Lets a retry on a weak connection continue after the chunks that already arrived.
  const uploadedChunkCounts = new Map();

  async function uploadPoints(record) {
    const lineVersion = getLineVersion(record);
    const pointsText = await library.readPointsText(record.pointsId);
    const chunkCount = Math.ceil(pointsText.length / CHUNK_LENGTH);
    for (let index = uploadedChunkCounts.get(lineVersion) ?? 0; index < chunkCount; index += 1) {
      const text = pointsText.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      await remote.writeChunk(record, index, { text, chunkCount });
      uploadedChunkCounts.set(lineVersion, index + 1);
    }
  }

  async function downloadPoints(record) {
    const { text, chunkCount } = await remote.readChunk(record, 0);
    const texts = [text];
    for (let index = 1; index < chunkCount; index += 1) {
      texts.push((await remote.readChunk(record, index)).text);
    }
    return texts.join('');
  }

  /** Stores `remoteRecord` only after all of its points have arrived. */
  async function receiveRecord(remoteRecord) {
    const record = selectRecordsById(store.getState())[remoteRecord.id];
    const needsPoints = hasNewLine(mergeRecords(record, remoteRecord), record);
    const pointsText = needsPoints ? await downloadPoints(remoteRecord) : undefined;
    await library.applyRemoteRecord(remoteRecord, pointsText);
  }

  /** Writes the chunks first and the record last, so no device sees a partial line. */
  async function sendRecord(record) {
    if (record.pointsId) {
      const remoteRecord = await remote.readRecord(record);
      if (hasNewLine(mergeRecords(record, remoteRecord), remoteRecord)) await uploadPoints(record);
    }
    const committedRecord = await remote.updateRecord(record, (remoteRecord) =>
      hasUnsyncedChanges(record, remoteRecord) ? mergeRecords(record, remoteRecord) : remoteRecord,
    );
    uploadedChunkCounts.delete(getLineVersion(record));
    await receiveRecord(committedRecord);
  }

  return { sendRecord, receiveRecord };
}
