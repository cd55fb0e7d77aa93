import { formatClockTime, formatDate, formatDuration } from '../ui/formatTime.js';
import { formatCoordinates, formatDistance, formatElevation } from '../ui/formatUnits.js';
import { ACTIVITIES } from './recordSchema.js';

const KINDS = {
  route: { label: 'Route', icon: 'vector-polyline' },
  waypoint: { label: 'Waypoint', icon: 'map-marker-outline' },
};

/** Returns the `{ label, icon }` of a track's activity, or of the record's kind. */
export function getRecordType({ kind, activity }) {
  return KINDS[kind] ?? ACTIVITIES[activity] ?? ACTIVITIES.other;
}

/** Returns "Hike · Sat, Jan 9 · 8:12 AM". */
export function formatRecordOrigin(record, nowMs) {
  const parts = [getRecordType(record).label, formatDate(record.createdAt, nowMs)];
  if (record.kind === 'track') parts.push(formatClockTime(record.createdAt));
  return parts.join(' · ');
}

/** Returns "6.9 km · 1,184 m · 2:58 h", without the values that are unknown or zero. */
export function formatRecordSummary(record, units) {
  if (record.kind === 'waypoint') return formatCoordinates(record);
  const { distanceM, gainM, durationS } = record;
  return [
    formatDistance(distanceM, units),
    gainM >= 1 && formatElevation(gainM, units),
    durationS && formatDuration(durationS),
  ]
    .filter(Boolean)
    .join(' · ');
}
