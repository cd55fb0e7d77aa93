import { randomBytes } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { array, mixed, number, object, string } from 'yup';
import { defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { getShareRef, readOwnedRecord, RECORD_ADDRESS_FIELDS, writeShareId } from './shares.js';

const FORMAT_VERSION = 1;
const MAX_POINT_COUNT = 10_000;
const MAX_PROFILE_LENGTH = 200;
const MAX_ELEVATION_M = 100_000;
const SHARE_ID_BYTE_COUNT = 16;

const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;

const isValidPoint = (point) =>
  isWithin(point?.lat, 90) &&
  isWithin(point.lon, 180) &&
  isWithin(point.ele ?? 0, MAX_ELEVATION_M) &&
  Number.isInteger(point.segment);

// A yup schema per point would cast the whole array before its length is checked.
const isValidLine = (points) =>
  Array.isArray(points) &&
  points.length >= 2 &&
  points.length <= MAX_POINT_COUNT &&
  points.every(isValidPoint);

const elevationSchema = number().min(-MAX_ELEVATION_M).max(MAX_ELEVATION_M);

const requestSchema = object({
  ...RECORD_ADDRESS_FIELDS,
  units: string().required().oneOf(['metric', 'imperial']),
  points: mixed().test('line', `points must be 2 to ${MAX_POINT_COUNT} positions`, isValidLine),
  profile: array(elevationSchema.required()).required().max(MAX_PROFILE_LENGTH),
  distanceM: number().required().min(0).max(1e10),
  gainM: number().nullable().defined().min(0).max(1e9),
  maxEleM: elevationSchema.nullable().defined(),
});

/** Copies only these fields, so a time or speed is never published. */
const getPublicPoint = ({ lat, lon, ele, segment }) =>
  Number.isFinite(ele) ? { lat, lon, ele, segment } : { lat, lon, segment };

/** Stores the published copy of a synced line. A repeated call replaces it under the same id. */
export const createShare = defineUserFunction(requestSchema, ({ userId, data }) =>
  runContendedTransaction(async (transaction) => {
    const { recordId, points, ...fields } = data;
    const record = await readOwnedRecord(transaction, userId, data);
    const shareId = record.get('shareId') ?? randomBytes(SHARE_ID_BYTE_COUNT).toString('base64url');
    await writeShareId(transaction, record, shareId);
    transaction.set(getShareRef(shareId), {
      ...fields,
      formatVersion: FORMAT_VERSION,
      ownerId: userId,
      recordPath: record.ref.path,
      points: points.map(getPublicPoint),
      createdAt: FieldValue.serverTimestamp(),
    });
    return { shareId };
  }),
);
