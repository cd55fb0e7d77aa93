import pLimit from 'p-limit';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';
import { decodePoints, encodePoints } from '../../geo/pointCodec.js';
import { cacheByPoints } from '../cacheByPoints.js';
import { createLeg } from '../draft.js';
import { resetDraft, selectDraft } from '../plannerSlice.js';

const FORMAT_VERSION = 1;
const DRAFT_PATH = 'documents/planner/draft.json';

const encodeLine = cacheByPoints(encodePoints);
const encodeLeg = ({ points, ...leg }) => ({ ...leg, line: encodeLine(points) });

/** Keeps the draft in a file, with its geometry, so that it reopens without a connection. */
export function createDraftStorage({ store, platform: { files, clock } }) {
  const enqueueWrite = pLimit(1);
  let isFailing = false;

  async function writeDraft() {
    const draft = selectDraft(store.getState());
    const text = serializeVersioned(FORMAT_VERSION, { ...draft, legs: draft.legs.map(encodeLeg) });
    await files.writeFile(DRAFT_PATH, text);
    isFailing = false;
  }

  function reportWriteFailure(error) {
    if (isFailing) return;
    isFailing = true;
    console.warn(`Writing ${DRAFT_PATH} failed`, error);
    store.dispatch(showErrorNotice('Your draft route could not be stored. Free some space.'));
  }

  async function restoreDraft() {
    const text = await files.readText(DRAFT_PATH);
    try {
      const draft = parseVersioned(FORMAT_VERSION, text);
      const legs = draft.legs.map(({ mode, line, ...fields }) =>
        createLeg(mode, decodePoints(line), fields),
      );
      store.dispatch(resetDraft({ ...draft, legs }));
    } catch (error) {
      console.warn(`${DRAFT_PATH} is unreadable`, error);
      await files.writeFile(`documents/planner/unreadable-${clock.now()}.json`, text);
      await files.deleteFile(DRAFT_PATH);
      store.dispatch(showErrorNotice('Your draft route could not be read.'));
    }
  }

  return {
    async start() {
      if (await files.hasFile(DRAFT_PATH)) await restoreDraft();
      observeStore(store, selectDraft, () => {
        if (enqueueWrite.pendingCount === 0) enqueueWrite(writeDraft).catch(reportWriteFailure);
      });
    },
  };
}
