import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map,
  Marker,
  NetworkManager,
  RasterDEMSource,
  RasterSource,
  TransformRequestManager,
  VectorSource,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { wrapLongitude } from '../geo/distance.js';

const SOURCE_COMPONENTS = {
  geojson: GeoJSONSource,
  image: ImageSource,
  raster: RasterSource,
  'raster-dem': RasterDEMSource,
  vector: VectorSource,
};

const toLngLat = ({ lat, lon }) => [lon, lat];
const toPosition = ([lon, lat]) => ({ lat, lon: wrapLongitude(lon) });

export function configureMapRequests(userAgent) {
  TransformRequestManager.addHeader({ id: 'user-agent', name: 'User-Agent', value: userAgent });
  // Without this, Android does not load local image sources while the phone has no connection.
  if (Platform.OS === 'android') NetworkManager.setConnected(true);
}

function toCameraEvent({ nativeEvent: { center, zoom, bearing, bounds, userInteraction } }) {
  return { center: toPosition(center), zoom, bearing, bounds, isUserGesture: userInteraction };
}

/**
 * Draws `mapStyle` and its MapSource and MapMarker children. Each new `camera` object
 * (`{ center, zoom, bearing, durationMs }`) moves the camera once.
 */
export function MapView({
  mapStyle,
  camera,
  isInteractive,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}) {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded) return;
    const { center, zoom, bearing, durationMs } = camera;
    cameraRef.current.easeTo({ center: toLngLat(center), zoom, bearing, duration: durationMs });
  }, [camera, isLoaded]);

  return (
    <Map
      mapStyle={mapStyle}
      // A surface view ignores the rounded corners of the card around a preview.
      androidView={isInteractive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      touchRotate={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onRegionIsChanging={(event) => onCameraMove(toCameraEvent(event))}
      onRegionDidChange={(event) => onCameraIdle(toCameraEvent(event))}
      onPress={(event) => onPress?.(toPosition(event.nativeEvent.lngLat))}
      onLongPress={(event) => onLongPress?.(toPosition(event.nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{
          center: toLngLat(initialCamera.center),
          zoom: initialCamera.zoom,
          bearing: initialCamera.bearing,
        }}
      />
      {children}
    </Map>
  );
}

/** Draws one style-spec `source` and its `layers`, each below its `beforeId`. */
export const MapSource = memo(function MapSource({ id, source, layers, onPress }) {
  const layerElements = layers.map((layer) => <Layer key={layer.id} {...layer} />);
  if (!source) return layerElements;
  const { type, ...sourceProps } = source;
  const Source = SOURCE_COMPONENTS[type];

  function handlePress(event) {
    event.stopPropagation();
    onPress(event.nativeEvent.features[0].properties);
  }

  return (
    <Source id={id} {...sourceProps} {...(onPress && { onPress: handlePress })}>
      {layerElements}
    </Source>
  );
});

/** Pins one React Native view to a position. */
export function MapMarker({ position, anchor = 'center', onPress, children }) {
  function handlePress(event) {
    event.stopPropagation();
    onPress();
  }

  return (
    <Marker lngLat={toLngLat(position)} anchor={anchor} onPress={onPress && handlePress}>
      {children}
    </Marker>
  );
}
