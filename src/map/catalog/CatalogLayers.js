import { memo } from 'react';
import { useSelector } from 'react-redux';
import { OUTDOOR_RELIEF_OPACITY } from './layerGroups.js';
import { selectOverlayOpacity } from './layersSlice.js';
import { HillshadeLayer, RasterLayer, VectorLayers } from './TileLayers.js';
import { useDrawnBaseMap } from './useDrawnBaseMap.js';
import { useOverlays } from './useOverlays.js';

function BaseMapSource({ sourceId, camera }) {
  if (sourceId === 'elevation') {
    return <HillshadeLayer name="relief" opacity={OUTDOOR_RELIEF_OPACITY} camera={camera} />;
  }
  return <RasterLayer sourceId={sourceId} opacity={1} camera={camera} />;
}

function BaseMap({ camera }) {
  const { sourceIds, vectorStyle } = useDrawnBaseMap(camera);
  return (
    <>
      {vectorStyle && <VectorLayers styleId={vectorStyle} camera={camera} />}
      {sourceIds
        .filter((sourceId) => sourceId !== 'vector')
        .map((sourceId) => (
          <BaseMapSource key={sourceId} sourceId={sourceId} camera={camera} />
        ))}
    </>
  );
}

function Overlay({ overlay: { id, Layer }, camera }) {
  const opacity = useSelector((state) => selectOverlayOpacity(state, id));
  return opacity !== null && <Layer opacity={opacity} camera={camera} />;
}

/** Draws the user's base map for a map that rests at `camera`, and optionally the overlays. */
export const CatalogLayers = memo(function CatalogLayers({ camera, showsOverlays }) {
  const overlays = useOverlays();
  return (
    <>
      <BaseMap camera={camera} />
      {showsOverlays &&
        overlays.map((overlay) => <Overlay key={overlay.id} overlay={overlay} camera={camera} />)}
    </>
  );
});
