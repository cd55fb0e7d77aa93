import { formatDuration } from '../../ui/formatTime.js';
import { formatDistance, formatElevation, formatSpeed } from '../../ui/formatUnits.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { useUnits } from '../../ui/useUnits.js';

/** The statistics of a line. Times appear only when it has a `durationS`. */
export function LineStats({ line: { distanceM, gainM, maxEleM, durationS, movingS } }) {
  const units = useUnits();
  const highestPoint = { label: 'Highest point', value: formatElevation(maxEleM, units) };
  return (
    <>
      <StatRow>
        <Stat label="Distance" value={formatDistance(distanceM, units)} />
        <Stat label="Elevation gain" value={formatElevation(gainM, units)} />
        {durationS > 0 ? (
          <Stat label="Time" value={formatDuration(durationS)} />
        ) : (
          <Stat {...highestPoint} />
        )}
      </StatRow>
      {durationS > 0 && (
        <StatRow>
          <Stat isSmall label="Moving" value={formatDuration(movingS)} />
          <Stat isSmall {...highestPoint} />
          <Stat
            isSmall
            label="Average speed"
            value={formatSpeed(distanceM / (movingS || durationS), units)}
          />
        </StatRow>
      )}
    </>
  );
}
