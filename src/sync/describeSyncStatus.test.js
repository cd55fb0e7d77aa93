import { START_MS } from '../../test/helpers/fixtures.js';
import { describeSyncStatus } from './describeSyncStatus.js';

const RESULT = { hasConnectionFailure: false, refusedIds: [], failedDownloadCount: 0 };
const STATE = {
  isOnline: true,
  isSyncing: false,
  result: RESULT,
  pendingRecords: [],
  syncedAtMs: START_MS,
  nowMs: START_MS,
};

test.each([
  ['Up to date', {}],
  ['Syncing…', { syncedAtMs: null }],
  ['Syncing…', { pendingRecords: [{ kind: 'track' }] }],
  ['Offline', { isOnline: false }],
  ['Can’t reach your account', { result: { ...RESULT, hasConnectionFailure: true } }],
  ['1 change not synced', { result: { ...RESULT, refusedIds: ['a'] } }],
  ['2 items not downloaded', { result: { ...RESULT, failedDownloadCount: 2 } }],
])('has the title "%s" for %j', (title, state) => {
  expect(describeSyncStatus({ ...STATE, ...state }).title).toBe(title);
});

test('counts the pending records by kind', () => {
  const pendingRecords = [
    { kind: 'track' },
    { kind: 'route', isDeleted: true },
    { kind: 'route' },
    { kind: 'track' },
  ];

  const { detail } = describeSyncStatus({ ...STATE, pendingRecords });

  expect(detail).toBe('2 tracks, 1 route and 1 deletion to upload');
});
