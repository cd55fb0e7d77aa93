import { useSelector } from 'react-redux';
import { selectPosition } from '../../map/location/locationSlice.js';
import { selectCamera } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useNow } from '../../ui/useNow.js';
import { selectCircle, selectOtherMembers, selectShowsAvatars } from '../circleSlice.js';
import { groupMembers, isWithinMarker } from '../memberGroups.js';
import { AGE_REFRESH_INTERVAL_MS, selectIsCircleDisabled } from '../members.js';
import { AvatarMarker } from './AvatarMarker.js';

const selectZoom = (state) => selectCamera(state).zoom;
const selectIsLayerVisible = (state) =>
  selectCircle(state) !== null && selectShowsAvatars(state) && !selectIsCircleDisabled(state);

/** Opens a single member, or the Circle tab for several. */
function GroupMarker({ members, zoom, nowMs }) {
  const { navigator } = useRuntime();
  const [{ userId, position }] = members;
  const coveredOwnPosition = useSelector((state) => {
    const ownPosition = selectPosition(state);
    return ownPosition && isWithinMarker(position, ownPosition, zoom) ? ownPosition : null;
  });

  function handlePress() {
    if (members.length === 1) navigator.openScreen('Member', { userId });
    else navigator.openScreen('Circle');
  }

  return (
    <AvatarMarker
      members={members}
      nowMs={nowMs}
      pointerPosition={coveredOwnPosition}
      onPress={handlePress}
    />
  );
}

function GroupMarkers() {
  const zoom = useSelector(selectZoom);
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  return groupMembers(useSelector(selectOtherMembers), zoom).map((members) => (
    <GroupMarker key={members[0].userId} members={members} zoom={zoom} nowMs={nowMs} />
  ));
}

export function CircleLayer() {
  return useSelector(selectIsLayerVisible) ? <GroupMarkers /> : null;
}
