import pLimit from 'p-limit';
import { decodeEntry } from './journalCodec.js';

export const JOURNAL_PATH = 'documents/recording/journal.txt';

/** The append-only file of the current recording. Lines stay queued until a write succeeds. */
export function createJournal({ files, clock }) {
  const enqueueOperation = pLimit(1);
  let queuedLines = [];
  // The length of the complete lines in the file. Anything after it is a truncated write.
  let committedLength = 0;
  let mayHaveTruncatedLine = false;

  async function removeTruncatedLine() {
    const text = await files.readText(JOURNAL_PATH);
    if (text.length > committedLength)
      await files.writeFile(JOURNAL_PATH, text.slice(0, committedLength));
  }

  async function writeQueuedLines() {
    const lineCount = queuedLines.length;
    if (lineCount === 0) return;
    const text = `${queuedLines.join('\n')}\n`;
    if (committedLength === 0) {
      await files.writeFile(JOURNAL_PATH, text);
    } else {
      if (mayHaveTruncatedLine) await removeTruncatedLine();
      mayHaveTruncatedLine = true;
      await files.appendText(JOURNAL_PATH, text);
    }
    mayHaveTruncatedLine = false;
    committedLength += text.length;
    queuedLines = queuedLines.slice(lineCount);
  }

  function resetJournal() {
    queuedLines = [];
    committedLength = 0;
  }

  return {
    /**
     * Returns `{ entries, isDamaged }`. A damaged journal is copied aside first. It yields its
     * readable entries, or none when its header is unreadable.
     */
    async readEntries() {
      if (!(await files.hasFile(JOURNAL_PATH))) return { entries: [], isDamaged: false };
      const text = await files.readText(JOURNAL_PATH);
      const entries = text.split('\n').slice(0, -1).map(decodeEntry);
      const hasHeader = entries[0]?.type === 'journal';
      const isDamaged = !hasHeader || entries.includes(null);
      if (isDamaged)
        await files.writeFile(`documents/recording/unreadable-${clock.now()}.txt`, text);
      if (!hasHeader) {
        await files.deleteFile(JOURNAL_PATH);
        return { entries: [], isDamaged };
      }
      committedLength = text.lastIndexOf('\n') + 1;
      mayHaveTruncatedLine = committedLength < text.length;
      return { entries: entries.filter(Boolean), isDamaged };
    },

    queueLine(line) {
      queuedLines.push(line);
    },

    /** Resolves when every queued line is in the file. */
    flushLines: () => enqueueOperation(writeQueuedLines),

    /** Deletes the file. If that fails, the recording is intact. */
    deleteJournal: () =>
      enqueueOperation(async () => {
        await files.deleteFile(JOURNAL_PATH);
        resetJournal();
      }),

    /** Makes the next write replace the file, after a deletion that failed but need not succeed. */
    resetJournal,
  };
}
