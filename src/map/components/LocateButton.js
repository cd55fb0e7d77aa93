import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { colors } from '../../ui/theme.js';
import { selectPosition, setBlockedPurpose } from '../location/locationSlice.js';
import { useLocationRequest } from '../location/useLocationRequest.js';
import { selectIsFollowingUser, setIsFollowingUser } from '../mapSlice.js';

export function LocateButton() {
  const dispatch = useDispatch();
  const isFollowing = useSelector(
    (state) => selectIsFollowingUser(state) && selectPosition(state) !== null,
  );
  const { requestLocation, permissionSheet } = useLocationRequest({
    reason: 'Headland uses your location to show where you are on the map.',
  });

  async function locateUser() {
    if (!(await requestLocation())) dispatch(setBlockedPurpose('to see where you are'));
    dispatch(setIsFollowingUser(true));
  }

  return (
    <>
      <IconButton
        variant="map"
        label="Show my location"
        aria-selected={isFollowing}
        icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
        color={isFollowing ? colors.primaryText : colors.text}
        onPress={locateUser}
      />
      {permissionSheet}
    </>
  );
}
