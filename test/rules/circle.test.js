import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';

const { getUserDatabase, getGuestDatabase, seedDocument } = setUpRulesEnvironment();

const SHARE_PATH = 'locationShares/family_jo';
const PAUSED_SHARE = {
  userId: 'jo',
  circleId: 'family',
  sharing: false,
  battery: 82,
  updatedAt: serverTimestamp(),
};
const ACTIVE_SHARE = {
  ...PAUSED_SHARE,
  sharing: true,
  lat: 47.7,
  lon: -123.4,
  accuracy: 8,
  speed: 1.2,
  positionAt: Timestamp.now(),
};

const getRef = (userId, path) => doc(getUserDatabase(userId), path);
const seedMembers = (memberIds) =>
  seedDocument('circles/family', { name: 'Family', ownerId: 'morgan', memberIds });
const runQuery = (database, collectionName, ...constraints) =>
  getDocs(query(collection(database, collectionName), ...constraints, limit(12)));
const listShares = (database) =>
  runQuery(database, 'locationShares', where('circleId', '==', 'family'));

beforeEach(() => seedMembers(['morgan', 'jo']));

describe('circles', () => {
  test('lets a user query their own circle only', async () => {
    const constraint = where('memberIds', 'array-contains', 'jo');
    await assertSucceeds(runQuery(getUserDatabase('jo'), 'circles', constraint));
    await assertFails(runQuery(getUserDatabase('sam'), 'circles', constraint));
  });

  test('refuses a read by an outsider or a guest', async () => {
    await assertFails(getDoc(getRef('sam', 'circles/family')));
    await assertFails(getDoc(doc(getGuestDatabase(), 'circles/family')));
  });

  test('refuses every client write, also by the owner', async () => {
    await assertFails(updateDoc(getRef('morgan', 'circles/family'), { name: 'Crew' }));
    await assertFails(updateDoc(getRef('sam', 'circles/family'), { memberIds: ['sam'] }));
    await assertFails(setDoc(getRef('sam', 'circles/new'), { ownerId: 'sam', memberIds: ['sam'] }));
    await assertFails(deleteDoc(getRef('morgan', 'circles/family')));
  });

  test.each(['invites/ACDEFG', 'inviteAttempts/jo'])('keeps %s from clients', async (path) => {
    await seedDocument(path, { circleId: 'family' });
    await assertFails(getDoc(getRef('jo', path)));
    await assertFails(setDoc(getRef('jo', path), { circleId: 'family' }));
  });
});

describe('locationShares', () => {
  test('lets a member read the shares, and their own before it exists', async () => {
    await assertSucceeds(listShares(getUserDatabase('morgan')));
    await assertSucceeds(getDoc(getRef('jo', SHARE_PATH)));
  });

  test('refuses reads by an outsider or a guest', async () => {
    await seedDocument(SHARE_PATH, ACTIVE_SHARE);
    await assertFails(getDoc(getRef('sam', SHARE_PATH)));
    await assertFails(listShares(getUserDatabase('sam')));
    await assertFails(listShares(getGuestDatabase()));
  });

  test('refuses a query across circles', () =>
    assertFails(runQuery(getUserDatabase('jo'), 'locationShares')));

  test('refuses reads and writes by a former member', async () => {
    await seedMembers(['morgan']);
    await assertFails(getDoc(getRef('jo', 'circles/family')));
    await assertFails(listShares(getUserDatabase('jo')));
    await assertFails(setDoc(getRef('jo', SHARE_PATH), ACTIVE_SHARE));
  });

  test.each([
    ['a position', ACTIVE_SHARE],
    ['a position without speed and battery', { ...ACTIVE_SHARE, speed: null, battery: null }],
    ['a pause', PAUSED_SHARE],
  ])('accepts %s', (_, share) => assertSucceeds(setDoc(getRef('jo', SHARE_PATH), share)));

  test.each([
    ['a pause that keeps the position', { sharing: false }],
    ['a latitude out of range', { lat: 91 }],
    ['a battery level out of range', { battery: 101 }],
    ['a negative speed', { speed: -1 }],
    ['a position without a fix time', { positionAt: null }],
    ['a client time in updatedAt', { updatedAt: Timestamp.fromMillis(0) }],
    ['an unknown field', { role: 'owner' }],
    ['another circleId', { circleId: 'other' }],
  ])('refuses %s', (_, fields) =>
    assertFails(setDoc(getRef('jo', SHARE_PATH), { ...ACTIVE_SHARE, ...fields })),
  );

  test("refuses a write to another member's share", async () => {
    await assertFails(setDoc(getRef('morgan', SHARE_PATH), ACTIVE_SHARE));
    await assertFails(setDoc(getRef('morgan', SHARE_PATH), { ...ACTIVE_SHARE, userId: 'morgan' }));
    await assertFails(deleteDoc(getRef('morgan', SHARE_PATH)));
  });

  test('refuses a write by a deleted user', async () => {
    await seedDocument('deletedUsers/jo', {});
    await assertFails(setDoc(getRef('jo', SHARE_PATH), ACTIVE_SHARE));
  });
});
