import dayjs from 'dayjs';
import { getRecordType } from './describeRecord.js';

const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Keeps the records of `kind` (or 'all') whose name, type or note contains every word of `query`. */
export function filterRecords(records, { kind, query }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return records.filter((record) => {
    if (kind !== 'all' && record.kind !== kind) return false;
    if (words.length === 0) return true;
    const text = normalizeText(
      `${record.name} ${getRecordType(record).label} ${record.note ?? ''}`,
    );
    return words.every((word) => text.includes(word));
  });
}

/** Groups newest-first records by month. The totals count recorded tracks only. */
export function groupByMonth(records, nowMs) {
  const sections = [];
  for (const record of records) {
    if (!(record.createdAt >= sections.at(-1)?.startMs)) {
      const start = dayjs(record.createdAt).startOf('month');
      const title = start.format(start.isSame(nowMs, 'year') ? 'MMMM' : 'MMMM YYYY');
      sections.push({
        key: title,
        title,
        startMs: start.valueOf(),
        distanceM: 0,
        gainM: 0,
        data: [],
      });
    }
    const section = sections.at(-1);
    section.data.push(record);
    if (record.kind === 'track') {
      section.distanceM += record.distanceM;
      section.gainM += record.gainM ?? 0;
    }
  }
  return sections;
}
