import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectMapCenter } from '../../map/mapSlice.js';
import { findNearest } from '../findNearest.js';
import { MAX_STATION_DISTANCE_M } from '../tideCurve.js';
import { useTideStations } from './useTideStations.js';

/** Returns the station list's `data`, and the station near the map centre, which may be null. */
export function useNearestStation() {
  const data = useTideStations();
  const center = useSelector(selectMapCenter);
  const nearest = useMemo(() => findNearest(data.value ?? [], center), [data.value, center]);
  const isNear = nearest?.distanceM <= MAX_STATION_DISTANCE_M;
  return { data, station: isNear ? nearest.item : null, distanceM: nearest?.distanceM };
}
