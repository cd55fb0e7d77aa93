import { showErrorNotice } from '../../core/noticeSlice.js';
import { selectLocationProblem } from '../../map/location/locationSlice.js';
import { selectRecordsById } from '../../tracks/librarySlice.js';
import { resetRecording, updateRecording } from '../recordingSlice.js';
import { getRecoveryPauseReason, observePauseConditions } from './automaticPause.js';
import { createTrackFields } from './createTrackFields.js';
import { createJournal } from './journal.js';
import { decodeEntry, encodeEnd, encodeFix, encodeHeader, encodeStart } from './journalCodec.js';
import { createJournalWriter } from './journalWriter.js';
import { createRecordingSession } from './recordingSession.js';

const LOCATION_DEMAND = { profile: 'high', description: 'Recording your track' };
// Fixes must arrive in time order, so one from the future would hide every fix before its time.
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/**
 * The recording state machine: none → recording ⇄ paused → saved. A command that does not apply to
 * the current state is ignored. Each returned promise resolves after the journal write.
 */
export function createRecorder({ store, library, location, platform }) {
  const { clock, createId } = platform;
  const journal = createJournal(platform);
  const writeJournal = createJournalWriter(journal, store);
  let session = null;

  const isRecording = () => session?.getStatus() === 'recording';
  const hasLocation = () => selectLocationProblem(store.getState()) === null;

  /** The session receives decoded lines, so that a replay sees exactly the same values. */
  function commitLines(lines) {
    for (const line of lines) {
      const entry = decodeEntry(line);
      if (entry && session.applyEntry(entry)) journal.queueLine(line);
    }
    store.dispatch(updateRecording(session.getSummary()));
    return writeJournal();
  }

  async function changeStatus(line) {
    store.dispatch(updateRecording({ wasRecovered: false }));
    const write = commitLines([line]);
    await Promise.all([
      write,
      location.setDemand('recording', isRecording() ? LOCATION_DEMAND : null),
    ]);
  }

  async function pauseAt(timestampMs, reason) {
    if (isRecording()) await changeStatus(encodeEnd(timestampMs, reason));
  }

  const pauseNow = (reason) => pauseAt(clock.now(), reason);
  const pauseAtLastFix = (reason) => pauseAt(session?.getLastActivityMs(), reason);

  async function addFixes(fixes) {
    if (!session) return;
    const latestMs = clock.now() + MAX_CLOCK_SKEW_MS;
    await commitLines(fixes.filter(({ timestamp }) => timestamp <= latestMs).map(encodeFix));
  }

  function endSession() {
    session = null;
    store.dispatch(resetRecording());
    return location.setDemand('recording', null);
  }

  /** A journal that remains is recognized at the next launch by its saved track. */
  function deleteSavedJournal() {
    return journal.deleteJournal().catch((error) => {
      console.warn('Deleting the journal of a saved track failed', error);
      journal.resetJournal();
    });
  }

  async function restoreSession() {
    const {
      entries: [header, ...entries],
      isDamaged,
    } = await journal.readEntries();
    if (isDamaged)
      store.dispatch(showErrorNotice('Part of your last recording could not be read.'));
    if (!header) return;
    if (selectRecordsById(store.getState())[header.trackId]) {
      await deleteSavedJournal();
      return;
    }
    session = createRecordingSession(header);
    entries.forEach(session.applyEntry);
    store.dispatch(updateRecording({ ...session.getSummary(), wasRecovered: true }));
    if (!isRecording()) return;
    const reason = getRecoveryPauseReason(
      store.getState(),
      clock.now() - session.getLastActivityMs(),
    );
    await (reason ? pauseAtLastFix(reason) : location.setDemand('recording', LOCATION_DEMAND));
  }

  return {
    async start() {
      await restoreSession();
      location.addFixListener(addFixes);
      observePauseConditions(store, { pauseNow, pauseAtLastFix });
    },

    /** Starts a recording, or resumes the paused one. */
    async startRecording() {
      if (isRecording() || !hasLocation()) return;
      if (!session) {
        const header = encodeHeader(createId(), clock.now());
        session = createRecordingSession(decodeEntry(header));
        journal.queueLine(header);
      }
      await changeStatus(encodeStart(clock.now()));
    },

    pauseRecording: () => pauseNow('user'),

    /** Resolves with the saved record. On failure the recording remains, paused. */
    async saveRecording(details) {
      await pauseNow('user');
      const record = await library.createRecord(createTrackFields(session, details), [
        ...session.getPoints(),
      ]);
      await deleteSavedJournal();
      await endSession();
      return record;
    },

    async discardRecording() {
      await pauseNow('user');
      await journal.deleteJournal();
      await endSession();
    },

    getPoints: () => session?.getPoints() ?? [],
  };
}
