import { useDispatch } from 'react-redux';
import { setBlockedPurpose } from '../../map/location/locationSlice.js';
import { useLocationRequest } from '../../map/location/useLocationRequest.js';
import { setIsFollowingUser } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';

/** Starts or resumes after asking for the permissions. Render `permissionSheet`. */
export function useStartRecording() {
  const { recorder, platform } = useRuntime();
  const dispatch = useDispatch();
  const { requestLocation, permissionSheet } = useLocationRequest({
    reason:
      'Headland uses your location to draw your track and measure it. A track stays private unless you share it.',
    backgroundReason: 'Headland can keep recording while your phone is in your pocket.',
  });

  async function startRecording() {
    const hasLocation = await requestLocation();
    dispatch(setBlockedPurpose(hasLocation ? null : 'to record a track'));
    if (!hasLocation) return;
    platform.haptics.playImpact();
    dispatch(setIsFollowingUser(true));
    await recorder.startRecording();
  }

  return { startRecording, permissionSheet };
}
