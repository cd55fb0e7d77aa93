import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { parseCoordinates } from '../../../geo/parseCoordinates.js';
import { selectRecords } from '../../../tracks/librarySlice.js';
import { filterRecords } from '../../../tracks/recordList.js';
import { formatCoordinates } from '../../../ui/formatUnits.js';
import { selectRecentPlaces } from '../searchSlice.js';

const MAX_RECORD_COUNT = 8;

/** Returns what `query` finds with no connection: `{ coordinatePlace, records, recentPlaces }`. */
export function useLocalSearch(query) {
  const allRecords = useSelector(selectRecords);
  const allRecentPlaces = useSelector(selectRecentPlaces);

  return useMemo(() => {
    const position = parseCoordinates(query);
    return {
      coordinatePlace: position && {
        name: formatCoordinates(position),
        kind: 'coordinates',
        ...position,
      },
      records: query
        ? filterRecords(allRecords, { kind: 'all', query }).slice(0, MAX_RECORD_COUNT)
        : [],
      recentPlaces: allRecentPlaces.filter(({ name }) =>
        name.toLowerCase().includes(query.toLowerCase()),
      ),
    };
  }, [query, allRecords, allRecentPlaces]);
}
