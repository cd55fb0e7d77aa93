import pLimit from 'p-limit';
import { selectOwnerId } from '../../account/accountSlice.js';
import { observeSignOut } from '../../account/observeSignOut.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { decodePoints, encodePoints } from '../../geo/pointCodec.js';
import { cacheByPoints } from '../cacheByPoints.js';
import { createLeg, EMPTY_DRAFT } from '../draft.js';
import { resetDraft, selectDraft } from '../plannerSlice.js';

const FORMAT_VERSION = 1;
const DIRECTORY = 'documents/planner';
const DRAFT_PATH = `${DIRECTORY}/draft.json`;

const getArchivePath = (userId) => `${DIRECTORY}/archived-${userId}.json`;
const encodeLine = cacheByPoints(encodePoints);

function encodeDraft(draft) {
  const legs = draft.legs.map(({ points, ...leg }) => ({ ...leg, line: encodeLine(points) }));
  return serializeVersioned(FORMAT_VERSION, { ...draft, legs });
}

function decodeDraft(text) {
  const draft = parseVersioned(FORMAT_VERSION, text);
  const legs = draft.legs.map(({ mode, line, ...fields }) =>
    createLeg(mode, decodePoints(line), fields),
  );
  return { ...draft, legs };
}

/**
 * Keeps the draft in a file, with its geometry, so that it reopens without a connection. Sign-out
 * archives it under the user's id, which hides it from the next account.
 */
export function createDraftStorage({ store, account, platform: { files, clock } }) {
  const enqueueTask = pLimit(1);
  let isWriteQueued = false;
  let isFailing = false;

  const getDraft = () => selectDraft(store.getState());

  async function writeDraft(path, draft) {
    await files.writeFile(path, encodeDraft(draft));
    isFailing = false;
  }

  function reportFailure(error) {
    if (isFailing) return;
    isFailing = true;
    console.warn(`Storing the draft in ${DIRECTORY} failed`, error);
    store.dispatch(showErrorNotice('Your draft route could not be stored. Free some space.'));
  }

  /** Resolves with null when `path` is missing or unreadable. An unreadable file is renamed. */
  async function readDraft(path) {
    if (!(await files.hasFile(path))) return null;
    const text = await files.readText(path);
    try {
      return decodeDraft(text);
    } catch (error) {
      console.warn(`${path} is unreadable`, error);
      await files.writeFile(`${DIRECTORY}/unreadable-${clock.now()}.json`, text);
      await files.deleteFile(path);
      store.dispatch(showErrorNotice('Your draft route could not be read.'));
      return null;
    }
  }

  function scheduleWrite() {
    if (isWriteQueued) return;
    isWriteQueued = true;
    enqueueTask(() => {
      isWriteQueued = false;
      return writeDraft(DRAFT_PATH, getDraft());
    }).catch(reportFailure);
  }

  function archiveDraft(userId) {
    const draft = getDraft();
    if (draft.stops.length > 0) {
      enqueueTask(writeDraft, getArchivePath(userId), draft).catch(reportFailure);
    }
    store.dispatch(resetDraft(EMPTY_DRAFT));
  }

  /** A draft that the user began as a guest takes precedence. */
  async function restoreArchivedDraft(ownerId) {
    const draft = await readDraft(getArchivePath(ownerId));
    if (!draft || getDraft().stops.length > 0 || selectOwnerId(store.getState()) !== ownerId)
      return;
    store.dispatch(resetDraft(draft));
    await writeDraft(DRAFT_PATH, draft);
    await files.deleteFile(getArchivePath(ownerId));
  }

  return {
    async start() {
      const draft = await readDraft(DRAFT_PATH);
      if (draft) store.dispatch(resetDraft(draft));
      observeStore(store, selectDraft, scheduleWrite);
      observeSignOut(store, archiveDraft);
      observeStore(store, selectOwnerId, (ownerId) =>
        enqueueTask(restoreArchivedDraft, ownerId).catch(reportFailure),
      );
      account.addDeletionHandler((userId) =>
        enqueueTask(() => files.deleteFile(getArchivePath(userId))),
      );
    },
  };
}
