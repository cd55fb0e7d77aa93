import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../helpers/rulesEnvironment.js';

const { getUserDatabase } = setUpRulesEnvironment();

test('refuses a write to an unknown collection', async () => {
  await assertFails(setDoc(doc(getUserDatabase('owner'), 'unknown/a'), { ownerId: 'owner' }));
});

test('refuses a read of an unknown collection', async () => {
  await assertFails(getDoc(doc(getUserDatabase('owner'), 'unknown/a')));
});
