import dayjs from 'dayjs';
import { UNKNOWN_VALUE } from './formatUnits.js';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns "1:24:07". */
export function formatTimer(durationS) {
  const seconds = Math.floor(durationS);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}

/** Returns "45 s", "48 min" or "2:58 h". */
export function formatDuration(durationS) {
  if (!Number.isFinite(durationS)) return UNKNOWN_VALUE;
  if (durationS < 59.5) return `${Math.round(durationS)} s`;
  const minutes = Math.round(durationS / 60);
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)} h`;
}

export function formatClockTime(timestampMs) {
  return dayjs(timestampMs).format('h:mm A');
}

/** Returns "Sat, Jan 9", with the year when it differs from that of `nowMs`. */
export function formatDate(timestampMs, nowMs) {
  const date = dayjs(timestampMs);
  return date.format(date.isSame(nowMs, 'year') ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** Returns the clock time, preceded by the date when that differs from the date of `nowMs`. */
export function formatTimestamp(timestampMs, nowMs) {
  const time = formatClockTime(timestampMs);
  return dayjs(timestampMs).isSame(nowMs, 'day')
    ? time
    : `${formatDate(timestampMs, nowMs)}, ${time}`;
}

/** Returns "Just now", "3 min ago", "2 h ago", "Yesterday" or a date. */
export function formatAge(timestampMs, nowMs) {
  const minutes = Math.floor((nowMs - timestampMs) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  const isYesterday = dayjs(timestampMs).add(1, 'day').isSame(nowMs, 'day');
  return isYesterday ? 'Yesterday' : formatDate(timestampMs, nowMs);
}
