import { createCommunityRuntime } from '../../../test/helpers/communityRuntime.js';
import { setUser } from '../../account/accountSlice.js';
import { openSheet, selectTopSheet } from '../../map/mapSlice.js';
import { addReportId, POST_SHEET_NAME, selectHasReport } from '../communitySlice.js';
import { getReportId } from './postDocuments.js';

const createRuntime = () => createCommunityRuntime({ account: { uid: 'jo' }, firebase: {} });

test('removes an open post from the map on sign-out', () => {
  const { store, select } = createRuntime();
  store.dispatch(openSheet({ name: POST_SHEET_NAME, params: { post: { hidden: true } } }));

  store.dispatch(setUser(null));

  expect(select(selectTopSheet)).toBeNull();
});

test("erases the report ids of a deleted account and keeps another user's", () => {
  const { store, deletionHandlers } = createRuntime();
  const reportIds = ['jo', 'sam'].map((userId) => getReportId('ash_first', userId));
  reportIds.map(addReportId).forEach(store.dispatch);

  deletionHandlers.forEach((handler) => handler('jo'));

  expect(reportIds.map((id) => selectHasReport(store.getState(), id))).toEqual([false, true]);
});
