import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { useTileUrl } from '../../offline/useTileUrl.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { CatalogLayers } from '../catalog/CatalogLayers.js';
import { usePaddedCamera } from '../hooks/usePaddedCamera.js';
import { selectCamera } from '../mapSlice.js';
import { createRootStyle } from '../mapStyle.js';

function MeasuredMap({
  viewport,
  target,
  showsOverlays,
  onCameraMove,
  onCameraIdle,
  children,
  ...props
}) {
  const { MapView } = useRuntime().platform;
  const initialCamera = selectCamera(useStore().getState());
  const { camera, readCameraEvent } = usePaddedCamera({ initialCamera, target, viewport });
  const [restingCamera, setRestingCamera] = useState(camera);
  const glyphUrl = useTileUrl('glyphs', restingCamera);
  const mapStyle = useMemo(() => createRootStyle(glyphUrl), [glyphUrl]);

  function handleCameraMove(event) {
    const cameraEvent = readCameraEvent(event);
    onCameraMove?.(cameraEvent);
  }

  function handleCameraIdle(event) {
    const cameraEvent = readCameraEvent(event);
    setRestingCamera(cameraEvent);
    onCameraIdle?.(cameraEvent);
  }

  return (
    <MapView
      mapStyle={mapStyle}
      camera={camera}
      onCameraMove={handleCameraMove}
      onCameraIdle={handleCameraIdle}
      {...props}
    >
      <CatalogLayers camera={restingCamera} showsOverlays={showsOverlays} />
      {children}
    </MapView>
  );
}

/**
 * A map that fills its parent, on the user's base map. Each new `target` object (`{ bounds }` or
 * `{ center?, zoom?, bearing? }`) moves the camera once, so memoize it. Targets and camera events
 * (`{ center, zoom, bearing, bounds, isUserGesture }`) refer to the area between the paddings;
 * only `bounds` covers the whole view. `onPress` and `onLongPress` receive a position.
 */
export function MapCanvas({ topPadding = 0, bottomPadding = 0, isInteractive = true, ...props }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => ({ width, height, topPadding, bottomPadding }),
    [width, height, topPadding, bottomPadding],
  );

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View testID="map-canvas" style={styles.canvas} onLayout={handleLayout}>
      {width > 0 && <MeasuredMap viewport={viewport} isInteractive={isInteractive} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, backgroundColor: colors.mapBackground },
});
