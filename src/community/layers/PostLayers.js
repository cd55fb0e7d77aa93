import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getBounds } from '../../geo/bounds.js';
import { LineLayer } from '../../map/layers/LineLayer.js';
import { selectTopSheet } from '../../map/mapSlice.js';
import { Icon } from '../../ui/Icon.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, radii, shadows } from '../../ui/theme.js';
import { POST_SHEET_NAME } from '../communitySlice.js';
import { POST_TYPES } from '../postSchema.js';

const LOCATION_ZOOM = 13;

/** Returns the camera target that shows a post's position and its line; `points` can be null. */
export function getPostTarget({ lat, lon }, points) {
  return points
    ? { bounds: getBounds([...points, { lat, lon }]) }
    : { center: { lat, lon }, zoom: LOCATION_ZOOM };
}

export function PostMarker({ position, type }) {
  const { MapMarker } = useRuntime().platform;
  const { icon, color } = POST_TYPES[type];
  return (
    <MapMarker position={position} anchor="bottom">
      <View testID="post-marker" style={styles.marker}>
        <View style={[styles.head, { backgroundColor: color }]}>
          <Icon name={icon} size={16} color={colors.darkText} />
        </View>
        <View style={styles.stem} />
      </View>
    </MapMarker>
  );
}

export function PostLayers({ post, points }) {
  return (
    <>
      {points && <LineLayer id="post-line" points={points} color={colors.primary} level="route" />}
      <PostMarker position={post} type={post.type} />
    </>
  );
}

/** Draws, on the main map, the post whose sheet is open. */
export function OpenPostLayers() {
  const sheet = useSelector(selectTopSheet);
  return sheet?.name === POST_SHEET_NAME ? <PostLayers {...sheet.params} /> : null;
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  head: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.darkText,
    ...shadows.floating,
  },
  stem: { width: 2.5, height: 7, backgroundColor: colors.darkText },
});
