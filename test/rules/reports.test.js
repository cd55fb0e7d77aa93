import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createPostData, POST_ID, POST_PATH } from '../helpers/communityRulesFixtures.js';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';

const { getUserDatabase, getGuestDatabase, seedDocument } = setUpRulesEnvironment();

const REPORT_PATH = `reports/${POST_ID}_reader`;

function sendReport({
  database = getUserDatabase('reader'),
  path = REPORT_PATH,
  ...overrides
} = {}) {
  return setDoc(doc(database, path), {
    formatVersion: 1,
    postId: POST_ID,
    reporterId: 'reader',
    reason: 'spam',
    createdAt: serverTimestamp(),
    ...overrides,
  });
}

beforeEach(() => seedDocument(POST_PATH, createPostData()));

test('accepts a report, and a repetition under the same id', async () => {
  await assertSucceeds(sendReport());
  await assertSucceeds(sendReport({ reason: 'unsafe' }));
});

test.each([
  ['a second id for the same user and post', { path: `${REPORT_PATH}_again` }],
  ["another user's reporterId", { path: `reports/${POST_ID}_other`, reporterId: 'other' }],
  ['a post that does not exist', { path: 'reports/author_absent_reader', postId: 'author_absent' }],
  ['an unknown reason', { reason: 'dull' }],
  ['an unknown field', { weight: 3 }],
])('refuses %s', async (_, overrides) => {
  await assertFails(sendReport(overrides));
});

test('refuses a report by the author', async () => {
  const database = getUserDatabase('author');

  await assertFails(
    sendReport({ database, path: `reports/${POST_ID}_author`, reporterId: 'author' }),
  );
});

test('refuses a report by a guest', async () => {
  await assertFails(sendReport({ database: getGuestDatabase() }));
});

test('refuses a report by a deleted account', async () => {
  await seedDocument('deletedUsers/reader', {});

  await assertFails(sendReport());
});

test('refuses a report of a hidden post', async () => {
  await seedDocument(POST_PATH, createPostData({ hidden: true }));

  await assertFails(sendReport());
});

test.each(['reader', 'author'])('does not let %s read or delete a report', async (userId) => {
  await sendReport();
  const reference = doc(getUserDatabase(userId), REPORT_PATH);

  await assertFails(getDoc(reference));
  await assertFails(deleteDoc(reference));
});
