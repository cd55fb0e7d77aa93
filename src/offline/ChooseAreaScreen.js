import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { resolveTarget } from '../map/cameraGeometry.js';
import { MapAttribution } from '../map/catalog/MapAttribution.js';
import { MapCanvas } from '../map/components/MapCanvas.js';
import { selectCamera } from '../map/mapSlice.js';
import { AppText } from '../ui/AppText.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { layoutStyles } from '../ui/Row.js';
import { Screen } from '../ui/Screen.js';
import { spacing } from '../ui/theme.js';
import { useUnits } from '../ui/useUnits.js';
import { ReadyAreaOutlines } from './components/AreaOutlines.js';
import { SelectionFrame } from './components/SelectionFrame.js';
import { SizeEstimate } from './components/SizeEstimate.js';
import { FAILURES } from './downloadFailures.js';
import { formatDimensions } from './formatArea.js';
import { useDownloadPlan } from './hooks/useDownloadPlan.js';
import { getBoundsFrame, getFrameBounds } from './selectionFrame.js';

const MIN_FRAME_SIZE_PX = 48;
const MIN_FRAME_INSET_PX = 36;
const MAX_INITIAL_ZOOM = 12;
const FULL_FRAME = { width: Infinity, height: Infinity };

function clampFrame(frame, viewport) {
  const clampSize = (axis) =>
    Math.max(MIN_FRAME_SIZE_PX, Math.min(frame[axis], viewport[axis] - 2 * MIN_FRAME_INSET_PX));
  return { width: clampSize('width'), height: clampSize('height') };
}

function createSelection(bbox, mapCamera, viewport) {
  if (!bbox) {
    const zoom = Math.min(mapCamera.zoom, MAX_INITIAL_ZOOM);
    const camera = { center: mapCamera.center, zoom, bearing: 0 };
    return { viewport, target: camera, camera, frame: FULL_FRAME };
  }
  const paddedViewport = { ...viewport, topPadding: 0, bottomPadding: 0 };
  const camera = resolveTarget({ bounds: bbox }, mapCamera, paddedViewport);
  return { viewport, target: camera, camera, frame: getBoundsFrame(bbox, camera.zoom) };
}

function SelectionFooter({ bbox, params, onConfirm }) {
  const units = useUnits();
  const plan = useDownloadPlan({ bbox, layerIds: params.layerIds, detail: params.detail });
  return (
    <>
      {plan.refusal && (
        <View style={styles.refusal}>
          <Banner isFloating message={FAILURES[plan.refusal].message} />
        </View>
      )}
      <SizeEstimate plan={plan} caption={formatDimensions(bbox, units)} />
      <Button label="Use this area" onPress={onConfirm} />
    </>
  );
}

/** Chooses a rectangle for the NewOfflineArea form. Params: `{ bbox?, layerIds?, detail? }`. */
export function ChooseAreaScreen({ navigation, route: { params = {} } }) {
  const store = useStore();
  const [selection, setSelection] = useState(null);
  const updateSelection = (changes) => setSelection((current) => ({ ...current, ...changes }));
  const frame = selection && clampFrame(selection.frame, selection.viewport);
  const bbox = selection && getFrameBounds(selection.camera, frame);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width === 0) return;
    const viewport = { width: layout.width, height: layout.height };
    const mapCamera = selectCamera(store.getState());
    setSelection((current) =>
      current?.isModified
        ? { ...current, viewport }
        : createSelection(params.bbox, mapCamera, viewport),
    );
  }

  function handleCameraIdle(camera) {
    // An area is aligned with north, so the map turns back after a rotation.
    if (Math.abs(camera.bearing) > 0.1) updateSelection({ target: { bearing: 0 } });
    updateSelection(camera.isUserGesture ? { camera, isModified: true } : { camera });
  }

  const confirmArea = () => navigation.popTo('NewOfflineArea', { bbox }, { merge: true });

  return (
    <Screen
      title="Choose an area"
      isScrollable={false}
      footer={bbox && <SelectionFooter bbox={bbox} params={params} onConfirm={confirmArea} />}
    >
      <AppText variant="secondary" style={styles.hint}>
        Move and zoom the map, or drag a corner.
      </AppText>
      <View testID="area-selection" style={layoutStyles.fill} onLayout={handleLayout}>
        {selection && (
          <>
            <MapCanvas target={selection.target} onCameraIdle={handleCameraIdle}>
              <ReadyAreaOutlines />
            </MapCanvas>
            <SelectionFrame
              frame={frame}
              viewport={selection.viewport}
              onResize={(resizedFrame) =>
                updateSelection({ frame: resizedFrame, isModified: true })
              }
            />
            <View style={styles.attribution}>
              <MapAttribution />
            </View>
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  // It floats above the footer; a taller footer would shrink the frame and so change the estimate.
  refusal: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: '100%',
    marginBottom: spacing.xxl + spacing.lg,
    pointerEvents: 'none',
  },
  attribution: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
});
