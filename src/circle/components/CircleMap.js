import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getBounds, padBounds } from '../../geo/bounds.js';
import { MapPreview } from '../../map/components/MapPreview.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { sizes, spacing } from '../../ui/theme.js';
import { useNow } from '../../ui/useNow.js';
import { selectCircle, selectCircleUserId, selectOtherMembers } from '../circleSlice.js';
import { AvatarMarker } from '../layers/AvatarMarker.js';
import { excludeCurrentUser, groupMembers } from '../memberGroups.js';
import { AGE_REFRESH_INTERVAL_MS } from '../members.js';
import { showMembersOnMap } from '../showMembersOnMap.js';

const BOUNDS_PADDING_M = 250;
// Bounds grow outwards to this grid, so that the camera does not move with every fix.
const GRID_DEGREES = 0.002;
const roundDown = (degrees) => Math.floor(degrees / GRID_DEGREES) * GRID_DEGREES;
const roundUp = (degrees) => Math.ceil(degrees / GRID_DEGREES) * GRID_DEGREES;

function selectCircleBounds(state) {
  const memberPositions = selectOtherMembers(state).map(({ position }) => position);
  const positions = [selectPosition(state), ...memberPositions].filter(Boolean);
  if (positions.length === 0) return null;
  const [west, south, east, north] = padBounds(getBounds(positions), BOUNDS_PADDING_M);
  return [roundDown(west), roundDown(south), roundUp(east), roundUp(north)];
}

/** The user and the other members. A marker with one other member opens that member. */
function CircleMarkers({ zoom }) {
  const { navigator } = useRuntime();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const userId = useSelector(selectCircleUserId);
  const name = useSelector((state) => selectCircle(state)?.memberNames[userId] ?? '');
  const currentUser = { userId, name, position: useSelector(selectPosition), isCurrentUser: true };
  return groupMembers([currentUser, ...useSelector(selectOtherMembers)], zoom).map((members) => {
    const otherMembers = excludeCurrentUser(members);
    const openMember = () => navigator.openScreen('Member', { userId: otherMembers[0].userId });
    const onPress = otherMembers.length === 1 ? openMember : undefined;
    return (
      <AvatarMarker key={members[0].userId} members={members} nowMs={nowMs} onPress={onPress} />
    );
  });
}

/** A map that fits the user and every member who has a position. */
export function CircleMap() {
  const runtime = useRuntime();
  const bounds = useSelector(selectCircleBounds, shallowEqual);
  const target = useMemo(() => bounds && { bounds }, [bounds]);
  const [zoom, setZoom] = useState(null);
  return (
    <View>
      <MapPreview
        height={220}
        bottomPadding={spacing.xl}
        target={target}
        onCameraIdle={(camera) => setZoom(camera.zoom)}
      >
        {zoom !== null && <CircleMarkers zoom={zoom} />}
      </MapPreview>
      {target && (
        <IconButton
          variant="map"
          icon="arrow-expand"
          label="Show everyone on the map"
          style={styles.expand}
          onPress={() => showMembersOnMap(runtime, target)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expand: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
