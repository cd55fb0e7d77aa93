import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getBounds, padBounds } from '../../geo/bounds.js';
import { MapPreview } from '../../map/components/MapPreview.js';
import { selectPosition } from '../../map/location/locationSlice.js';
import { Avatar } from '../../ui/Avatar.js';
import { IconButton } from '../../ui/IconButton.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, sizes, spacing } from '../../ui/theme.js';
import { selectCircle, selectCircleUserId, selectOtherMembers } from '../circleSlice.js';
import { AvatarMarker } from '../layers/AvatarMarker.js';
import { MemberMarkers } from '../layers/MemberMarkers.js';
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

function OwnMarker() {
  const position = useSelector(selectPosition);
  const name = useSelector((state) => selectCircle(state)?.memberNames[selectCircleUserId(state)]);
  if (!position || !name) return null;
  return (
    <AvatarMarker position={position} label="You">
      <Avatar name={name} color={colors.primary} size={38} />
    </AvatarMarker>
  );
}

/** A map that fits the user and every member who has a position. */
export function CircleMap() {
  const runtime = useRuntime();
  const bounds = useSelector(selectCircleBounds, shallowEqual);
  const target = useMemo(() => bounds && { bounds }, [bounds]);
  return (
    <View>
      <MapPreview height={220} bottomPadding={spacing.xl} target={target}>
        <OwnMarker />
        <MemberMarkers />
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
