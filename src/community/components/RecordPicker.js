import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRecords } from '../../tracks/librarySlice.js';
import { AppText } from '../../ui/AppText.js';
import { ListCard } from '../../ui/Card.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { LineThumbnail } from '../../ui/LineThumbnail.js';
import { ListRow } from '../../ui/ListRow.js';
import { SearchField } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { formatLineSummary } from '../formatLineSummary.js';

const MAX_ROW_COUNT = 20;

/** Lists the user's newest tracks and routes; searching reaches the older ones. */
export function RecordPicker({ onSelect }) {
  const units = useUnits();
  const [searchText, setSearchText] = useState('');
  const records = useSelector(selectRecords).filter(({ kind }) => kind !== 'waypoint');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = records.filter(({ name }) => name.toLowerCase().includes(searchTerm));

  if (records.length === 0) {
    return (
      <EmptyState
        icon="map-marker-path"
        message="Record a track or plan a route on the map, and you can attach it here."
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder="Search your tracks and routes"
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length > 0 ? (
        <ListCard>
          {matches.slice(0, MAX_ROW_COUNT).map((record) => (
            <ListRow
              key={record.id}
              aria-label={record.name}
              title={record.name}
              subtitle={formatLineSummary(record, units)}
              leading={
                <LineThumbnail
                  preview={record.preview}
                  color={record.kind === 'track' ? colors.recording : colors.primaryText}
                  size={48}
                />
              }
              onPress={() => onSelect(record)}
            />
          ))}
        </ListCard>
      ) : (
        <AppText color={colors.mutedText}>No track or route has that name.</AppText>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="secondary">Search to find older ones.</AppText>
      )}
    </>
  );
}
