import { createPoints } from '../../../test/helpers/fixtures.js';
import { OWNER, startSyncDevice, TRACK_FIELDS } from '../../../test/helpers/syncDevice.js';
import { EMPTY_DRAFT } from '../postDraft.js';
import { createDraftStorage } from './draftStorage.js';
import { loadPostForm } from './loadPostForm.js';

/** Returns an offline runtime with one track, and the stored draft of a post that attaches it. */
async function createContext() {
  const deletionHandlers = [];
  const runtime = await startSyncDevice({ remote: {}, isOnline: false });
  const account = { addDeletionHandler: (handler) => deletionHandlers.push(handler) };
  runtime.postDrafts = createDraftStorage({ ...runtime, account });
  runtime.postDrafts.start();
  const { id: recordId } = await runtime.library.createRecord(TRACK_FIELDS, createPoints(200));
  const { postId, initialDraft } = await loadPostForm(runtime, { recordId });
  const draft = {
    ...initialDraft,
    body: 'Ice',
    photos: [{ id: 'a', jpeg: '/9j/', thumbnail: '/9j/' }],
  };
  await runtime.postDrafts.writeDraft(postId, draft);
  return { runtime, recordId, postId, draft, deletionHandlers };
}

afterEach(() => jest.restoreAllMocks());

test('restores the fields, the trimmed line and the postId of a stored draft', async () => {
  const { runtime, postId, draft } = await createContext();

  expect(await loadPostForm(runtime, {})).toEqual({
    postId,
    initialDraft: { ...draft, line: { ...draft.line, id: expect.any(String) } },
    isRestored: true,
  });
});

test('restores a draft without its line when the track was deleted', async () => {
  const { runtime, recordId } = await createContext();
  await runtime.library.deleteRecord(recordId);

  const { initialDraft } = await loadPostForm(runtime, {});

  expect(initialDraft).toMatchObject({ body: 'Ice', line: null });
});

test('starts a separate draft for another track', async () => {
  const { runtime, postId } = await createContext();
  const otherTrack = await runtime.library.createRecord(TRACK_FIELDS, createPoints(200));

  const form = await loadPostForm(runtime, { recordId: otherTrack.id });

  expect(form.postId).not.toBe(postId);
});

test("does not restore another user's draft", async () => {
  const { runtime } = await createContext();
  runtime.setUser({ ...OWNER, uid: 'other' });

  expect((await loadPostForm(runtime, {})).initialDraft).toBe(EMPTY_DRAFT);
});

test('deletes the drafts of a deleted account', async () => {
  const { runtime, deletionHandlers } = await createContext();

  await deletionHandlers[0](OWNER.uid);

  expect(await runtime.postDrafts.findDraft()).toBeUndefined();
});

test('opens an empty form when the stored draft is damaged', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { runtime, postId } = await createContext();
  await runtime.platform.files.writeFile(
    `documents/community/drafts/${OWNER.uid}/${postId}.json`,
    '{',
  );

  expect((await loadPostForm(runtime, {})).initialDraft).toBe(EMPTY_DRAFT);
});
