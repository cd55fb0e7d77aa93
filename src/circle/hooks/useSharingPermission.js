import { useLocationRequest } from '../../map/location/useLocationRequest.js';

export function useSharingPermission() {
  return useLocationRequest({
    reason: 'Headland sends your position, speed and battery level to the members of your circle.',
    backgroundReason: 'Your circle can see you while Headland is closed.',
  });
}
