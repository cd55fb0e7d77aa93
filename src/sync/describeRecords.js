import { formatList } from '../ui/formatList.js';
import { formatCount } from '../ui/formatUnits.js';
import { RECORD_KINDS } from './recordMerge.js';

/** Returns "2 tracks, 1 route and 1 deletion". */
export function describeRecords(records) {
  const nouns = records.map(({ kind, isDeleted }) => (isDeleted ? 'deletion' : kind));
  const phrases = [...RECORD_KINDS, 'deletion']
    .filter((noun) => nouns.includes(noun))
    .map((noun) => formatCount(nouns.filter((other) => other === noun).length, noun));
  return formatList(phrases);
}
