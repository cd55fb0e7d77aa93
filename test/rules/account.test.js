import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';

const { getUserDatabase, getGuestDatabase, seedDocument } = setUpRulesEnvironment();

const PROFILE = { displayName: 'Morgan', units: 'metric', createdAt: serverTimestamp() };
const HEAD = { updatedAt: serverTimestamp() };

const getRef = (userId, path) => doc(userId ? getUserDatabase(userId) : getGuestDatabase(), path);

describe.each([
  ['users', PROFILE],
  ['syncHeads', HEAD],
])('%s', (collectionName, data) => {
  const path = `${collectionName}/owner`;

  test('lets the owner create and read', async () => {
    await assertSucceeds(setDoc(getRef('owner', path), data));
    await assertSucceeds(getDoc(getRef('owner', path)));
  });

  test.each([
    ['another user', 'other'],
    ['a guest', null],
  ])('refuses %s', async (description, userId) => {
    await assertFails(setDoc(getRef(userId, path), data));
    await seedDocument(path, data);
    await assertFails(getDoc(getRef(userId, path)));
    await assertFails(deleteDoc(getRef(userId, path)));
  });

  test.each([{ ownerId: 'other' }, { role: 'admin' }, { updatedAt: new Date(0) }])(
    'refuses the field %j',
    async (fields) => {
      await assertFails(setDoc(getRef('owner', path), { ...data, ...fields }));
    },
  );

  test('refuses a query', async () => {
    await assertFails(getDocs(collection(getUserDatabase('owner'), collectionName)));
  });

  test('refuses a deleted account', async () => {
    await seedDocument('deletedUsers/owner', {});
    await assertFails(setDoc(getRef('owner', path), data));
  });
});

describe('profile changes', () => {
  beforeEach(() => seedDocument('users/owner', { ...PROFILE, role: 'member' }));

  test('accepts a new name and units beside a server-only field', async () => {
    await assertSucceeds(
      updateDoc(getRef('owner', 'users/owner'), { displayName: 'Mo', units: 'imperial' }),
    );
  });

  test.each([
    { role: 'admin' },
    { displayName: '' },
    { displayName: 'x'.repeat(41) },
    { units: 'nautical' },
    { createdAt: new Date(0) },
  ])('refuses %j', async (changes) => {
    await assertFails(updateDoc(getRef('owner', 'users/owner'), changes));
  });
});

describe('deletedUsers', () => {
  const path = 'deletedUsers/owner';

  test('lets only the owner read the marker', async () => {
    await assertSucceeds(getDoc(getRef('owner', path)));
    await assertFails(getDoc(getRef('other', path)));
    await assertFails(getDoc(getRef(null, path)));
  });

  test('refuses to create or remove the marker', async () => {
    await assertFails(setDoc(getRef('owner', path), {}));
    await seedDocument(path, {});
    await assertFails(deleteDoc(getRef('owner', path)));
  });
});

test.each(['owner', 'other', null])('refuses every access to shares by %s', async (userId) => {
  const share = { ownerId: 'owner', recordPath: 'tracks/a' };
  await seedDocument('shares/a', share);
  const shareRef = getRef(userId, 'shares/a');

  await assertFails(getDoc(shareRef));
  await assertFails(getDocs(shareRef.parent));
  await assertFails(setDoc(shareRef, share));
  await assertFails(setDoc(getRef(userId, 'shares/b'), share));
  await assertFails(deleteDoc(shareRef));
});
