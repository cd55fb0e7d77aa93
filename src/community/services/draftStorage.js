import pLimit from 'p-limit';
import { selectUserId } from '../../account/accountSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { parseVersioned, serializeVersioned } from '../../core/versionedJson.js';

const FORMAT_VERSION = 1;

const getDirectory = (userId) => `documents/community/drafts/${userId}`;

/**
 * Keeps the signed-in user's unsent posts, one file per `postId`, so that they outlive the process.
 * A stored draft has `line: { recordId, hidesEnds }` or null, and no points.
 */
export function createDraftStorage({ store, account, platform: { files } }) {
  const enqueueOperation = pLimit(1);
  const getUserDirectory = () => getDirectory(selectUserId(store.getState()));

  function changeFile(postId, applyChange) {
    const path = `${getUserDirectory()}/${postId}.json`;
    return enqueueOperation(applyChange, path).catch((error) => {
      console.warn(`Changing draft ${path} failed`, error);
      store.dispatch(
        showErrorNotice('Your draft could not be saved. Free some space on this phone.'),
      );
    });
  }

  async function readDraft(path) {
    try {
      return parseVersioned(FORMAT_VERSION, await files.readText(path));
    } catch (error) {
      console.warn(`Draft ${path} is unreadable`, error);
      return null;
    }
  }

  async function readDrafts(directory) {
    const fileNames = (await files.listDirectory(directory)).filter((name) =>
      name.endsWith('.json'),
    );
    const drafts = await Promise.all(fileNames.map((name) => readDraft(`${directory}/${name}`)));
    return drafts.filter(Boolean);
  }

  return {
    start() {
      account.addDeletionHandler((userId) =>
        enqueueOperation(() => files.deleteDirectory(getDirectory(userId))),
      );
    },

    /** Resolves with `{ postId, draft }` or undefined. With `recordId`, the draft must attach it. */
    async findDraft(recordId) {
      const drafts = await enqueueOperation(readDrafts, getUserDirectory());
      return drafts.find(({ draft }) => !recordId || draft.line?.recordId === recordId);
    },

    writeDraft(postId, { line, ...fields }) {
      const draft = {
        ...fields,
        line: line && { recordId: line.record.id, hidesEnds: line.hidesEnds },
      };
      const text = serializeVersioned(FORMAT_VERSION, { postId, draft });
      return changeFile(postId, (path) => files.writeFile(path, text));
    },

    deleteDraft: (postId) => changeFile(postId, files.deleteFile),
  };
}
