import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { OfflineLine } from '../../ui/OfflineLine.js';
import { selectCircleUpdatedAtMs, selectIsDisconnected } from '../circleSlice.js';

export const selectIsCircleOffline = (state) =>
  !selectIsOnline(state) || selectIsDisconnected(state);

export function CircleOfflineLine() {
  const updatedAtMs = useSelector(selectCircleUpdatedAtMs);
  return useSelector(selectIsCircleOffline) ? <OfflineLine updatedAtMs={updatedAtMs} /> : null;
}
