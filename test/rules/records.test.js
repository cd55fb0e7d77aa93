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
  where,
} from 'firebase/firestore';
import { createRecordDocument } from '../../src/sync/recordDocument.js';
import { getEditTimes } from '../../src/sync/recordMerge.js';
import { describeLine } from '../../src/tracks/services/library.js';
import { createPoints, START_MS } from '../helpers/fixtures.js';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';
import { ROUTE_FIELDS, TRACK_FIELDS, WAYPOINT_FIELDS } from '../helpers/syncDevice.js';

const { getUserDatabase, getGuestDatabase, seedDocument } = setUpRulesEnvironment();

const LINE = describeLine('points', createPoints(10));
const TOMBSTONE = {
  formatVersion: 1,
  ownerId: 'owner',
  isDeleted: true,
  updatedAt: serverTimestamp(),
};
const INVALID_RECORD_FIELDS = [
  { name: '' },
  { name: 'x'.repeat(81) },
  { formatVersion: 2 },
  { createdAt: 'yesterday' },
  { updatedAt: new Date(0) },
  { editedAt: { name: 0 } },
];
const INVALID_LINE_FIELDS = [
  { distanceM: -1 },
  { pointCount: 1 },
  { pointsId: '../other' },
  { bounds: [0, 0, 1, 91] },
];

function createData(fields) {
  const record = { ...fields, ownerId: 'owner', createdAt: START_MS };
  const editedAt = getEditTimes(undefined, record, START_MS);
  return { ...createRecordDocument({ ...record, editedAt }), updatedAt: serverTimestamp() };
}

const getDatabase = (userId) => (userId ? getUserDatabase(userId) : getGuestDatabase());

describe.each([
  [
    'tracks',
    { ...TRACK_FIELDS, ...LINE },
    [...INVALID_LINE_FIELDS, { activity: 'fly' }, { durationS: -1 }],
  ],
  [
    'routes',
    { ...ROUTE_FIELDS, ...LINE },
    [{ source: 'other' }, { gainM: -1 }, { waypoints: Array(201).fill({}) }],
  ],
  [
    'waypoints',
    WAYPOINT_FIELDS,
    [{ lat: 91 }, { lon: -181 }, { ele: 'high' }, { note: 'x'.repeat(2001) }],
  ],
])('%s', (collectionName, fields, invalidFields) => {
  const path = `${collectionName}/a`;
  const data = createData(fields);
  const getRef = (userId) => doc(getDatabase(userId), path);
  const listRecords = (userId, ...constraints) =>
    getDocs(query(collection(getDatabase(userId), collectionName), ...constraints));
  const ownerFilter = where('ownerId', '==', 'owner');

  test('lets the owner create, read, rename and list', async () => {
    await assertSucceeds(setDoc(getRef('owner'), data));
    await assertSucceeds(getDoc(getRef('owner')));
    await assertSucceeds(
      setDoc(getRef('owner'), { ...data, name: 'é'.repeat(80) }, { merge: true }),
    );
    await assertSucceeds(listRecords('owner', ownerFilter, limit(100)));
  });

  test.each([
    ['another user', 'other'],
    ['a guest', null],
  ])('refuses %s', async (description, userId) => {
    await assertFails(setDoc(getRef(userId), data));
    await seedDocument(path, data);
    await assertFails(getDoc(getRef(userId)));
    await assertFails(listRecords(userId, ownerFilter, limit(100)));
    await assertFails(setDoc(getRef(userId), TOMBSTONE));
    await assertFails(deleteDoc(getRef(userId)));
  });

  test('refuses a changed ownerId', async () => {
    await seedDocument(path, data);
    await assertFails(setDoc(getRef('owner'), { ...data, ownerId: 'other' }));
    await assertFails(setDoc(getRef('other'), { ...data, ownerId: 'other' }));
  });

  test('refuses to set, change or remove shareId, and keeps it through a merge', async () => {
    await assertFails(setDoc(getRef('owner'), { ...data, shareId: 'chosen' }));
    await seedDocument(path, { ...data, shareId: 'issued' });
    await assertFails(setDoc(getRef('owner'), { ...data, shareId: 'chosen' }));
    await assertFails(setDoc(getRef('owner'), data));
    await assertSucceeds(setDoc(getRef('owner'), { ...data, name: 'New' }, { merge: true }));
  });

  test('refuses an unknown field', async () => {
    await assertFails(setDoc(getRef('owner'), { ...data, isFeatured: true }));
  });

  test.each(
    [...INVALID_RECORD_FIELDS, ...invalidFields].map((changes) => [
      Object.keys(changes)[0],
      changes,
    ]),
  )('refuses an invalid %s (%#)', async (field, changes) => {
    await assertFails(setDoc(getRef('owner'), { ...data, ...changes }));
  });

  test('refuses a query without the owner filter or without a limit', async () => {
    await assertFails(listRecords('owner', limit(100)));
    await assertFails(listRecords('owner', ownerFilter));
  });

  test('accepts a tombstone only without content', async () => {
    await seedDocument(path, { ...data, shareId: 'issued' });
    await assertFails(setDoc(getRef('owner'), TOMBSTONE, { merge: true }));
    await assertSucceeds(setDoc(getRef('owner'), TOMBSTONE));
  });

  test('refuses to replace or remove a tombstone', async () => {
    await seedDocument(path, TOMBSTONE);
    await assertFails(setDoc(getRef('owner'), data));
    await assertFails(deleteDoc(getRef('owner')));
  });

  test('refuses a deleted account', async () => {
    await seedDocument('deletedUsers/owner', {});
    await assertFails(setDoc(getRef('owner'), data));
  });
});

describe.each(['tracks', 'routes'])('chunks of %s', (collectionName) => {
  const recordPath = `${collectionName}/a`;
  const path = `${recordPath}/chunks/0`;
  const chunk = { ownerId: 'owner', editedAt: START_MS, chunkCount: 1, text: 'points' };
  const getRef = (userId) => doc(getDatabase(userId), path);

  test('lets the owner write before the record exists, repeat the write and read', async () => {
    await assertSucceeds(setDoc(getRef('owner'), chunk));
    await assertSucceeds(setDoc(getRef('owner'), chunk));
    await assertSucceeds(getDoc(getRef('owner')));
  });

  test.each([
    ['another user', 'other'],
    ['a guest', null],
  ])('refuses %s', async (description, userId) => {
    await assertFails(setDoc(getRef(userId), chunk));
    await seedDocument(path, chunk);
    await assertFails(getDoc(getRef(userId)));
    await assertFails(deleteDoc(getRef(userId)));
  });

  test('refuses a changed ownerId', async () => {
    await seedDocument(path, chunk);
    await assertFails(setDoc(getRef('owner'), { ...chunk, ownerId: 'other' }));
    await assertFails(setDoc(getRef('other'), { ...chunk, ownerId: 'other' }));
  });

  test.each([
    ["another user's record", recordPath, { ownerId: 'other' }],
    ['a deleted record', recordPath, TOMBSTONE],
    ['a deleted account', 'deletedUsers/owner', {}],
  ])('refuses a chunk of %s', async (description, seedPath, seedData) => {
    await seedDocument(seedPath, seedData);
    await assertFails(setDoc(getRef('owner'), chunk));
  });

  test.each([
    ['shareId', 'chosen'],
    ['isFeatured', true],
    ['chunkCount', 0],
    ['text', 'x'.repeat(250_001)],
  ])('refuses an unknown or out-of-range %s', async (field, value) => {
    await assertFails(setDoc(getRef('owner'), { ...chunk, [field]: value }));
  });

  test('refuses a query', async () => {
    await assertFails(getDocs(collection(getDatabase('owner'), `${recordPath}/chunks`)));
  });
});
