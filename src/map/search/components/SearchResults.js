import { useDispatch } from 'react-redux';
import { AppText } from '../../../ui/AppText.js';
import { Button } from '../../../ui/Button.js';
import { ListCard } from '../../../ui/Card.js';
import { EmptyState } from '../../../ui/EmptyState.js';
import { layoutStyles } from '../../../ui/Row.js';
import { SectionHeader } from '../../../ui/SectionHeader.js';
import { Skeleton } from '../../../ui/Skeleton.js';
import { clearRecentPlaces } from '../searchSlice.js';
import { PlaceRow, RecordRow } from './ResultRows.js';

const COORDINATE_EXAMPLES = 'Coordinates work too:\n47.7500, -123.4160\n47°45′00″N 123°24′58″W';

function Section({ title, children }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

function NoResults({ query, status }) {
  if (status === 'loading') return [0, 1, 2].map((index) => <Skeleton key={index} height={60} />);
  if (query === '' || status === 'idle') {
    return <EmptyState icon="map-search-outline" title="Where to?" message={COORDINATE_EXAMPLES} />;
  }
  return (
    <EmptyState
      icon="magnify"
      title="No matches"
      message="Check the spelling, or try a shorter name."
    />
  );
}

/** `local` is the result of useLocalSearch, and `remote` that of usePlaceSearch. */
export function SearchResults({ query, local, remote: { status, places }, origin }) {
  const dispatch = useDispatch();
  const renderPlace = (place) => (
    <PlaceRow key={`${place.name}/${place.lat}/${place.lon}`} place={place} origin={origin} />
  );
  const { coordinatePlace, records } = local;
  // The service's results would repeat the recent places.
  const recentPlaces = places.length > 0 || coordinatePlace ? [] : local.recentPlaces;
  const resultCount = records.length + recentPlaces.length + places.length;

  if (!coordinatePlace && resultCount === 0) return <NoResults query={query} status={status} />;
  return (
    <>
      {coordinatePlace && <ListCard>{renderPlace(coordinatePlace)}</ListCard>}
      <Section title="Saved">
        {records.map((record) => (
          <RecordRow key={record.id} record={record} origin={origin} />
        ))}
      </Section>
      <Section title="Recent">{recentPlaces.map(renderPlace)}</Section>
      {query === '' && (
        <Button
          variant="link"
          isCompact
          label="Clear recent searches"
          onPress={() => dispatch(clearRecentPlaces())}
        />
      )}
      <Section title="Places">{places.map(renderPlace)}</Section>
      {places.length > 0 && (
        <AppText variant="caption" style={layoutStyles.centeredText}>
          © OpenStreetMap contributors
        </AppText>
      )}
    </>
  );
}
