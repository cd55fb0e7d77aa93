import { memo, useMemo } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';
import { anchorLayer } from '../mapStyle.js';

/**
 * Draws `group`: `{ id, source?, layers, images? }`, in style-spec form with a `level` on each layer.
 * `images` maps `icon-image` names to bundled images; only one group of a map may use a name.
 * Memoize `group`. `onPress` receives the properties of the pressed feature.
 */
export const LayerGroup = memo(function LayerGroup({
  group: { id, source, layers, images },
  onPress,
}) {
  const { MapSource } = useRuntime().platform;
  // MapLibre cannot change the address of a source, so a new address gets a new source id.
  const address = source?.tiles?.[0] ?? source?.url;
  const sourceId = address ? `${id}@${hashText(address)}` : id;
  const anchoredLayers = useMemo(
    () => layers.map((layer) => anchorLayer(sourceId, layer)),
    [sourceId, layers],
  );
  return (
    <MapSource
      key={sourceId}
      id={sourceId}
      source={source}
      layers={anchoredLayers}
      images={images}
      onPress={onPress}
    />
  );
});

function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0, 0);
}
