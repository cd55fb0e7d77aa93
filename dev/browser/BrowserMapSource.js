import { Asset } from 'expo-asset';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';

export const MapContext = createContext(null);

function updateLayer(map, { id, paint = {}, layout = {}, filter }) {
  for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  for (const [name, value] of Object.entries(layout)) map.setLayoutProperty(id, name, value);
  if (filter) map.setFilter(id, filter);
}

/** Adds bundled `images` to the style, where they stay for the life of the map. */
function addImages(map, images) {
  let isCancelled = false;
  for (const [name, assetModule] of Object.entries(images)) {
    const image = new Image();
    image.onload = () => !isCancelled && !map.hasImage(name) && map.addImage(name, image);
    image.src = Asset.fromModule(assetModule).uri;
  }
  return () => {
    isCancelled = true;
  };
}

// Not memoized: inside memo(), React 19.2 keeps the first render's useEffectEvent callbacks.
export function MapSource({ id, source, layers, images, onPress }) {
  const map = useContext(MapContext);
  const layerKey = layers.map((layer) => `${layer.id}<${layer.beforeId}`).join();
  const data = source?.data;

  const addToMap = useEffectEvent(() => {
    const hasSource = Boolean(source);
    const layerIds = layers.map((layer) => layer.id);
    if (hasSource) map.addSource(id, source);
    for (const { beforeId, ...layer } of layers) {
      map.addLayer(layer.type === 'background' ? layer : { ...layer, source: id }, beforeId);
    }
    return () => {
      layerIds.forEach((layerId) => map.removeLayer(layerId));
      if (hasSource) map.removeSource(id);
    };
  });

  const handleClick = useEffectEvent((event) => {
    if (!onPress) return;
    const [feature] = map.queryRenderedFeatures(event.point, {
      layers: layers.map((layer) => layer.id),
    });
    if (!feature) return;
    event.preventDefault();
    onPress(feature.properties);
  });

  useEffect(() => images && addImages(map, images), [map, images]);
  useEffect(() => addToMap(), [map, id, layerKey]);
  useEffect(() => layers.forEach((layer) => updateLayer(map, layer)), [map, layers]);
  useEffect(() => void (data && map.getSource(id).setData(data)), [map, id, data]);
  useEffect(() => map.on('click', (event) => handleClick(event)).unsubscribe, [map]);
  return null;
}
