import { useSelector } from 'react-redux';
import { getDistanceM } from '../../geo/distance.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { useUnits } from '../../ui/useUnits.js';

/** Returns the formatted distance from the user to `position`, or null if either is unknown. */
export function useDistanceText(position) {
  const units = useUnits();
  return useSelector((state) => {
    const ownPosition = selectPosition(state);
    return ownPosition && position && formatDistance(getDistanceM(ownPosition, position), units);
  });
}
