import {
  Camera,
  GeoJSONSource,
  Images,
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
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
import { wrapLongitude } from '../geo/distance.js';

const SOURCE_COMPONENTS = {
  geojson: GeoJSONSource,
  image: ImageSource,
  raster: RasterSource,
  'raster-dem': RasterDEMSource,
  vector: VectorSource,
};

// While a new style loads, Android restores sources in hash order, which reorders their layers,
// and drops layers that have no source. MapSource therefore unmounts until the style is ready.
const IsStyleReadyContext = createContext(true);

const toLngLat = ({ lat, lon }) => [lon, lat];
const toPosition = ([lon, lat]) => ({ lat, lon: wrapLongitude(lon) });

export function configureMapRequests(userAgent) {
  TransformRequestManager.addHeader({ id: 'user-agent', name: 'User-Agent', value: userAgent });
  // Without this, Android does not load local image sources while the phone has no connection.
  if (Platform.OS === 'android') NetworkManager.setConnected(true);
}

function toCameraEvent({ center, zoom, bearing, bounds, userInteraction = false }) {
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
  isEmbedded,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
  children,
}) {
  const mapRef = useRef(null);
  const cameraRef = useRef(null);
  const styleJson = JSON.stringify(mapStyle);
  const [initialCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);
  const [readyStyleJson, setReadyStyleJson] = useState(styleJson);
  const reportViewState = useEffectEvent((viewState) => onCameraIdle(toCameraEvent(viewState)));

  useEffect(() => {
    if (!isLoaded) return;
    if (camera === initialCamera) {
      // The initial camera need not raise a region event, and callers need its bounds.
      mapRef.current
        .getViewState()
        .then((viewState) => reportViewState(viewState))
        .catch((error) => console.warn('Reading the initial view state failed', error));
      return;
    }
    const { center, zoom, bearing, durationMs } = camera;
    cameraRef.current.easeTo({ center: toLngLat(center), zoom, bearing, duration: durationMs });
  }, [camera, initialCamera, isLoaded]);

  function handleStyleLoad() {
    setIsLoaded(true);
    setReadyStyleJson(styleJson);
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={mapStyle}
      // A surface view ignores the rounded corners of the card around a preview.
      androidView={isEmbedded ? 'texture' : 'surface'}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      touchRotate={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionIsChanging={(event) => onCameraMove(toCameraEvent(event.nativeEvent))}
      onRegionDidChange={(event) => onCameraIdle(toCameraEvent(event.nativeEvent))}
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
      <IsStyleReadyContext value={readyStyleJson === styleJson}>{children}</IsStyleReadyContext>
    </Map>
  );
}

/** Draws one style-spec `source` and its `layers`, each below its `beforeId`. */
export const MapSource = memo(function MapSource({ id, source, layers, images, onPress }) {
  if (!useContext(IsStyleReadyContext)) return null;
  // A native layer is inserted directly below its `beforeId`, whatever its index among its
  // siblings, so any change of the list inserts all of them again, in order.
  const listKey = layers.map((layer) => layer.id).join();
  const layerElements = layers.map((layer, index) => (
    <Layer key={`${index}:${listKey}`} {...layer} />
  ));
  if (!source) return layerElements;
  const { type, ...sourceProps } = source;
  const Source = SOURCE_COMPONENTS[type];

  function handlePress(event) {
    event.stopPropagation();
    onPress(event.nativeEvent.features[0].properties);
  }

  return (
    <>
      {images && <Images images={images} />}
      <Source id={id} {...sourceProps} {...(onPress && { onPress: handlePress })}>
        {layerElements}
      </Source>
    </>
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
