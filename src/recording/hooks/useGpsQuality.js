import { useSelector } from 'react-redux';
import { selectPosition } from '../../map/location/locationSlice.js';
import { useNow } from '../../ui/useNow.js';
import { getGpsQuality } from '../gpsQuality.js';

export function useGpsQuality() {
  const nowMs = useNow(2000);
  return useSelector((state) => getGpsQuality(selectPosition(state), nowMs));
}
