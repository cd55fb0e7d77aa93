import { useSelector } from 'react-redux';
import { selectUnits } from '../core/settingsSlice.js';

/** Returns 'metric' or 'imperial'. */
export function useUnits() {
  return useSelector(selectUnits);
}
