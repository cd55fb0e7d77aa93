import { callFunction } from '../../src/core/firebase.js';
import { createPublishedLine } from '../../src/geo/publishedLine.js';
import {
  createShareLink,
  getShareUrl,
  revokeShareLink,
} from '../../src/sync/sharing/shareLinks.js';
import { createAccount, getAdminFirestore } from '../helpers/emulatorAdmin.js';
import { createClient } from '../helpers/emulatorClient.js';
import {
  saveAndSync,
  startEmulatorDevice,
  stopEmulatorDevices,
} from '../helpers/emulatorDevice.js';
import { createPoints } from '../helpers/fixtures.js';
import { TRACK_FIELDS } from '../helpers/syncDevice.js';
import { waitUntil } from '../helpers/waitUntil.js';

const POINTS = createPoints(200);
const PUBLISHED_POINTS = createPublishedLine(POINTS, { hidesEnds: true });
const REQUEST = {
  kind: 'track',
  units: 'metric',
  points: POINTS,
  profile: [],
  distanceM: 1500,
  gainM: null,
  maxEleM: null,
};

let account;
let device;
let guest;

const getShare = (shareId) => callFunction(guest, 'getShare', { shareId });
const requestPage = (shareId) => fetch(getShareUrl(guest, shareId));
const hasShareDocument = async (shareId) =>
  (await getAdminFirestore().doc(`shares/${shareId}`).get()).exists;

async function shareTrack(name = 'Ridge') {
  const record = await device.library.createRecord({ ...TRACK_FIELDS, name }, POINTS);
  await createShareLink(device, record, PUBLISHED_POINTS);
  await device.sync.requestSync();
  return device.getRecord(record.id);
}

beforeAll(async () => {
  account = await createAccount();
  device = await startEmulatorDevice(account);
  guest = await createClient();
});
afterAll(stopEmulatorDevices);

test('gives a guest the previewed line under a 128-bit id, and nothing private', async () => {
  const { shareId } = await shareTrack();

  const { points, profile, distanceM, gainM, maxEleM, ...fields } = await getShare(shareId);

  expect(Buffer.from(shareId, 'base64url')).toHaveLength(16);
  expect(points).toEqual(PUBLISHED_POINTS);
  expect(fields).toEqual({ name: 'Ridge', kind: 'track', activity: 'hike', units: 'metric' });
});

test('stores no time or speed, even when the request has them', async () => {
  const { id } = await saveAndSync(device, TRACK_FIELDS, POINTS);

  const { shareId } = await callFunction(device.firebase, 'createShare', {
    ...REQUEST,
    recordId: id,
  });

  expect(Object.keys((await getShare(shareId)).points[0]).sort()).toEqual([
    'ele',
    'lat',
    'lon',
    'segment',
  ]);
});

test('returns the same id when the call is repeated', async () => {
  const { id, shareId } = await shareTrack();

  const response = await callFunction(device.firebase, 'createShare', { ...REQUEST, recordId: id });

  expect(response).toEqual({ shareId });
});

test('keeps the link through a rename on a second device', async () => {
  const { id, shareId } = await shareTrack();
  const second = await startEmulatorDevice(account);

  await second.library.updateRecord(id, { name: 'Summit' });
  await second.sync.requestSync();

  expect(second.getRecord(id)).toMatchObject({ shareId, syncState: 'synced' });
  expect((await getShare(shareId)).name).toBe('Summit');
});

test('serves a page without scripts in which the name is text', async () => {
  const { shareId } = await shareTrack('"><script>alert(1)</script> & more');

  const response = await requestPage(shareId);

  const html = await response.text();
  expect(response.headers.get('Content-Security-Policy')).toContain("default-src 'none'");
  expect(html).toContain('<h1>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; &amp; more</h1>');
  expect(html).toContain(`<a href="headland://share/${shareId}">Open in Headland</a>`);
  expect(html).not.toMatch(/<script|NaN|undefined/);
});

test('ends a revoked link, and gives a new link another id', async () => {
  const record = await shareTrack();

  await revokeShareLink(device, record);
  await createShareLink(device, record, PUBLISHED_POINTS);

  expect(await getShare(record.shareId)).toBeNull();
  expect(await hasShareDocument(record.shareId)).toBe(false);
  expect(device.getRecord(record.id).shareId).not.toBe(record.shareId);
});

test('ends the link of a deleted track and removes its copy', async () => {
  const { id, shareId } = await shareTrack();

  await device.library.deleteRecord(id);
  await device.sync.requestSync();

  expect((await requestPage(shareId)).status).toBe(404);
  await waitUntil(async () => !(await hasShareDocument(shareId)), { intervalMs: 200 });
});

test.each(['A'.repeat(22), 'short', ''])('explains the unknown link "%s"', async (shareId) => {
  const response = await requestPage(shareId);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('This link no longer works');
});

test.each(['createShare', 'revokeShare'])('%s refuses another user and a guest', async (name) => {
  const request = { ...REQUEST, recordId: (await shareTrack()).id };
  const other = await createClient(await createAccount());

  await expect(callFunction(other, name, request)).rejects.toMatchObject({
    code: 'functions/not-found',
  });
  await expect(callFunction(guest, name, request)).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each([
  ['no points', { points: undefined }],
  ['too many points', { points: createPoints(10_001) }],
  ['an invalid position', { points: [POINTS[0], { ...POINTS[1], lat: 91 }] }],
  ['a path as recordId', { recordId: 'a/chunks/b' }],
  ['another kind', { kind: 'user' }],
])('refuses %s', async (description, changes) => {
  const response = callFunction(device.firebase, 'createShare', {
    ...REQUEST,
    recordId: 'a',
    ...changes,
  });

  await expect(response).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});
