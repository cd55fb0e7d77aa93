import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { getDistanceM } from '../../geo/distance.js';
import { getLineStats } from '../../geo/lineStats.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import { ListCard } from '../../ui/Card.js';
import { formatDistance, formatElevation } from '../../ui/formatUnits.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { ListRow } from '../../ui/ListRow.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { colors } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { selectIsGuiding, selectSession } from '../followSlice.js';
import { OFF_ROUTE_DISTANCE_M } from '../routeFollower.js';

function describeStart(position, start, units) {
  const distanceM = getDistanceM(position, start);
  return distanceM <= OFF_ROUTE_DISTANCE_M
    ? 'starts here'
    : `starts ${formatDistance(distanceM, units)} away`;
}

function DirectionRow({ title, icon, points, onSelect }) {
  const units = useUnits();
  const startText = useSelector((state) => {
    const position = selectPosition(state);
    return position && describeStart(position, points[0], units);
  });
  const { distanceM, gainM } = useMemo(() => getLineStats(points), [points]);
  const details = [
    formatDistance(distanceM, units),
    gainM !== null && `${formatElevation(gainM, units)} up`,
    startText,
  ];
  return (
    <ListRow
      aria-label={title}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      icon={icon}
      iconColor={colors.primaryText}
      onPress={() => onSelect(points)}
    />
  );
}

/** Offers both directions of a line; `onSelect` receives the points in the chosen order. */
export function DirectionSheet({ points, onSelect, onClose }) {
  const reversedPoints = useMemo(() => [...points].reverse(), [points]);
  const currentName = useSelector((state) => selectIsGuiding(state) && selectSession(state).name);
  return (
    <ModalSheet title="Which way?" onClose={onClose}>
      <ListCard>
        <DirectionRow
          title="Start to finish"
          icon="ray-start-arrow"
          points={points}
          onSelect={onSelect}
        />
        <DirectionRow
          title="Finish to start"
          icon="ray-end-arrow"
          points={reversedPoints}
          onSelect={onSelect}
        />
      </ListCard>
      {currentName && (
        <IconLabel icon="information-outline" label={`This stops following “${currentName}”.`} />
      )}
    </ModalSheet>
  );
}
