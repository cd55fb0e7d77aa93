import { selectUserId } from '../../account/accountSlice.js';
import { selectRecord } from '../../tracks/librarySlice.js';
import { createEditDraft, createRecordDraft, EMPTY_DRAFT } from '../postDraft.js';
import { createPostId } from './postDocuments.js';
import { readDraftLine } from './readDraftLine.js';

/** Resolves with null for a record that was deleted, or that belongs to the guest. */
async function loadLine(runtime, { recordId, hidesEnds }) {
  const record = selectRecord(runtime.store.getState(), recordId);
  return record && readDraftLine(runtime, record, hidesEnds);
}

async function loadEditDraft({ posts }, editedPost) {
  const { id, photoUrls, trackId } = editedPost;
  const [photos, points] = await Promise.all([
    Promise.all(photoUrls.map(posts.readPhoto)),
    trackId && posts.readLine(id, trackId),
  ]);
  return createEditDraft(editedPost, photos, points);
}

/** Resolves with the form's `{ postId, initialDraft, isRestored? }`; an unsent draft comes first. */
export async function loadPostForm(runtime, { recordId, editedPost }) {
  if (editedPost) {
    return { postId: editedPost.id, initialDraft: await loadEditDraft(runtime, editedPost) };
  }
  const unsentPost = await runtime.postDrafts.findDraft(recordId);
  if (unsentPost) {
    const { postId, draft } = unsentPost;
    const line = draft.line && (await loadLine(runtime, draft.line));
    return { postId, initialDraft: { ...draft, line }, isRestored: true };
  }
  const postId = createPostId(selectUserId(runtime.store.getState()), runtime.platform.createId());
  const line = await loadLine(runtime, { recordId });
  return { postId, initialDraft: line ? createRecordDraft(line) : EMPTY_DRAFT };
}
