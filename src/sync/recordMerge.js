const LINE_FIELDS = [
  'createdAt',
  'pointsId',
  'pointCount',
  'bounds',
  'preview',
  'distanceM',
  'gainM',
  'maxEleM',
];

// The synced fields of each kind. A group is replaced as a whole, and `record.editedAt[group]` is
// the time of its last edit, so a rename on one device and a new line on another both survive.
const FIELD_GROUPS = {
  track: {
    name: ['name'],
    activity: ['activity'],
    geometry: [...LINE_FIELDS, 'durationS', 'movingS'],
  },
  route: { name: ['name'], geometry: [...LINE_FIELDS, 'source', 'waypoints'] },
  waypoint: { name: ['name'], note: ['note'], geometry: ['createdAt', 'lat', 'lon', 'ele'] },
};

export const RECORD_KINDS = Object.keys(FIELD_GROUPS);

const pickFields = (record, fields) =>
  Object.fromEntries(
    fields.filter((field) => field in record).map((field) => [field, record[field]]),
  );

export function getSyncedFields(record) {
  return pickFields(record, [...Object.values(FIELD_GROUPS[record.kind]).flat(), 'editedAt']);
}

/**
 * Returns `editedAt` for `record`, which replaces `previousRecord` (undefined for a new record).
 * An edit is always later than the value that it replaces, even when `nowMs` is earlier.
 */
export function getEditTimes(previousRecord, record, nowMs) {
  const entries = Object.entries(FIELD_GROUPS[record.kind]).map(([group, fields]) => {
    if (!previousRecord) return [group, nowMs];
    const previousMs = previousRecord.editedAt[group];
    const hasChanged = fields.some((field) => record[field] !== previousRecord[field]);
    return [group, hasChanged ? Math.max(nowMs, previousMs + 1) : previousMs];
  });
  return Object.fromEntries(entries);
}

const isGroupNewer = (record, otherRecord, group) =>
  record.editedAt[group] > otherRecord.editedAt[group];

/**
 * Combines the two versions of a record; either may be absent. A deletion wins over every edit,
 * the later edit wins in each field group, and `remoteRecord` wins a tie. Merging the same local
 * version twice changes nothing, which makes a repeated upload harmless.
 */
export function mergeRecords(localRecord, remoteRecord) {
  if (!localRecord || remoteRecord?.isDeleted) return remoteRecord;
  if (!remoteRecord || localRecord.isDeleted) return localRecord;
  const mergedRecord = { ...remoteRecord, editedAt: { ...remoteRecord.editedAt } };
  for (const [group, fields] of Object.entries(FIELD_GROUPS[localRecord.kind])) {
    if (!isGroupNewer(localRecord, remoteRecord, group)) continue;
    Object.assign(mergedRecord, pickFields(localRecord, fields));
    mergedRecord.editedAt[group] = localRecord.editedAt[group];
  }
  return mergedRecord;
}

/** Returns true when merging `localRecord` would change `remoteRecord`, which may be absent. */
export function hasUnsyncedChanges(localRecord, remoteRecord) {
  if (!localRecord || remoteRecord?.isDeleted) return false;
  if (!remoteRecord || localRecord.isDeleted) return true;
  return Object.keys(FIELD_GROUPS[localRecord.kind]).some((group) =>
    isGroupNewer(localRecord, remoteRecord, group),
  );
}

/** Identifies one version of a line's points; null for a waypoint, a deletion or no record. */
export function getLineVersion(record) {
  return record?.pointsId ? `${record.pointsId}_${record.editedAt.geometry}` : null;
}

/** Returns true when `mergedRecord` has points that the holder of `heldRecord` lacks. */
export function hasNewLine(mergedRecord, heldRecord) {
  const lineVersion = getLineVersion(mergedRecord);
  return lineVersion !== null && lineVersion !== getLineVersion(heldRecord);
}
