import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useRuntime } from '../ui/runtimeContext.js';
import { Slot } from '../ui/Slot.js';
import { MapCanvas } from './components/MapCanvas.js';
import { MapControls, SheetControls } from './components/MapControls.js';
import { MapSheet } from './components/MapSheet.js';
import { SheetLayout } from './components/SheetLayout.js';
import { useFollowUser } from './hooks/useFollowUser.js';
import { useLivePosition } from './hooks/useLivePosition.js';
import { usePermissionPolling } from './hooks/usePermissionPolling.js';
import { PositionLayer } from './layers/PositionLayer.js';
import {
  closeSheet,
  selectCameraTarget,
  selectTopSheet,
  setCamera,
  setIsFollowingUser,
  setLiveBearing,
} from './mapSlice.js';

const CONTROL_ROW_HEIGHT = 56;

// One element for every render, so that a camera move does not re-render the features' layers.
const MAP_LAYERS = (
  <>
    <Slot name="mapLayers" />
    <PositionLayer />
  </>
);

function MainMap({ sheet, ...paddings }) {
  const runtime = useRuntime();
  const dispatch = useDispatch();
  const target = useSelector(selectCameraTarget);
  useLivePosition();
  usePermissionPolling();
  useFollowUser();

  function handleCameraMove({ bearing, isUserGesture }) {
    dispatch(setLiveBearing(bearing));
    if (isUserGesture) dispatch(setIsFollowingUser(false));
  }

  return (
    <MapCanvas
      {...paddings}
      showsOverlays
      target={target}
      onCameraMove={handleCameraMove}
      onCameraIdle={(camera) => dispatch(setCamera(camera))}
      onPress={(position) => sheet?.onMapPress?.(runtime, position)}
      onLongPress={(position) =>
        runtime.features.forEach((feature) => feature.onMapLongPress?.(runtime, position))
      }
    >
      {MAP_LAYERS}
    </MapCanvas>
  );
}

/** Composes the layers, controls, sheets and panels that the features register. */
export function MapScreen() {
  const { mapSheets, mapPanels } = useRuntime();
  const dispatch = useDispatch();
  const topSheet = useSelector(selectTopSheet);
  const activePanels = useSelector(
    (state) => mapPanels.filter(({ selectIsActive }) => selectIsActive(state)),
    shallowEqual,
  );
  const sheet = topSheet && mapSheets[topSheet.name];
  const isFocused = useIsFocused();
  const hasPanel = activePanels.length > 0;
  const [footerHeight, setFooterHeight] = useState(0);

  // The camera centres on the area between the rows of controls.
  const renderMap = ({ topPadding, bottomPadding }) => (
    <MainMap
      sheet={sheet}
      topPadding={topPadding + (sheet ? 0 : CONTROL_ROW_HEIGHT)}
      bottomPadding={bottomPadding + (sheet ? 0 : CONTROL_ROW_HEIGHT + footerHeight)}
    />
  );

  return (
    <SheetLayout
      renderMap={renderMap}
      controls={
        sheet ? (
          <SheetControls sheet={sheet} />
        ) : (
          <MapControls hasPanel={hasPanel} onFooterHeightChange={setFooterHeight} />
        )
      }
    >
      {sheet && (
        <sheet.Component
          key={topSheet.name}
          {...topSheet.params}
          onClose={() => dispatch(closeSheet(topSheet.name))}
        />
      )}
      {/* A panel updates with every fix, so it is mounted only while the map is visible. */}
      {!sheet && hasPanel && isFocused && (
        <MapSheet isAboveTabBar maxHeightRatio={0.52}>
          {activePanels.map(({ name, Component }) => (
            <Component key={name} isCompact={activePanels.length > 1} />
          ))}
        </MapSheet>
      )}
    </SheetLayout>
  );
}
