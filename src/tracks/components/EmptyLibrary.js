import { showOnMap } from '../../map/showOnMap.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { useRuntime } from '../../ui/runtimeContext.js';

const NO_TRACKS = { icon: 'map-marker-path', message: 'No tracks yet — tap record on the map.' };
const EMPTY_STATES = {
  all: NO_TRACKS,
  track: NO_TRACKS,
  route: {
    icon: 'vector-polyline',
    message: 'No routes yet — plan one on the map or import a GPX file.',
  },
  waypoint: {
    icon: 'map-marker-outline',
    message: 'No waypoints yet — press and hold on the map.',
  },
};

export function EmptyLibrary({ kind, query, onClearQuery }) {
  const runtime = useRuntime();
  if (query.trim()) {
    return (
      <EmptyState icon="magnify" message={`Nothing matches “${query.trim()}”.`}>
        <Button variant="secondary" label="Show everything" onPress={onClearQuery} />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...EMPTY_STATES[kind]}>
      <Button icon="map-outline" label="Open the map" onPress={() => showOnMap(runtime)} />
    </EmptyState>
  );
}
