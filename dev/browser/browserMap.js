import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { FILE_URI_PREFIX } from '../../test/fakes/fakeStorage.js';
import { MapContext, MapSource } from './BrowserMapSource.js';

const LONG_PRESS_MS = 500;
const OFFLINE_URL = 'offline://request';

const toLngLat = ({ lat, lon }) => [lon, lat];
const toPosition = (lngLat) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng });

function toCameraEvent({ target: map, originalEvent }) {
  return {
    center: toPosition(map.getCenter()),
    zoom: map.getZoom(),
    bearing: map.getBearing(),
    bounds: map.getBounds().toArray().flat(),
    isUserGesture: Boolean(originalEvent),
  };
}

function observePresses(map, emitEvent) {
  let timer;
  let wasLongPress = false;
  const isOnCanvas = (event) => event.originalEvent.target === map.getCanvas();
  for (const eventName of ['mousedown', 'touchstart']) {
    map.on(eventName, (event) => {
      wasLongPress = false;
      if (!isOnCanvas(event)) return;
      timer = setTimeout(() => {
        wasLongPress = true;
        emitEvent('onLongPress', toPosition(event.lngLat));
      }, LONG_PRESS_MS);
    });
  }
  for (const eventName of ['mouseup', 'touchend', 'dragstart', 'rotatestart'])
    map.on(eventName, () => clearTimeout(timer));
  map.on('click', (event) => {
    // A source's own listener runs later in the same dispatch and calls preventDefault.
    queueMicrotask(() => {
      if (!wasLongPress && !event.defaultPrevented && isOnCanvas(event))
        emitEvent('onPress', toPosition(event.lngLat));
    });
  });
}

/** A missing or unreachable tile is a normal state; any other error is a fault in a style. */
function reportMapError({ error, sourceId }) {
  if (!sourceId && error.status !== 404) console.error(error);
}

function MapMarker({ position: { lat, lon }, anchor = 'center', onPress, children }) {
  const map = useContext(MapContext);
  const [marker] = useState(() =>
    new maplibregl.Marker({ element: document.createElement('div'), anchor }).setLngLat([lon, lat]),
  );
  useEffect(() => {
    marker.addTo(map).getElement().removeAttribute('aria-label');
    marker.getElement().removeAttribute('role');
    marker.getElement().style.pointerEvents = 'none';
    return () => marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);
  return createPortal(
    <div
      style={{ pointerEvents: onPress ? 'auto' : 'none' }}
      onClick={onPress && (() => onPress())}
    >
      {children}
    </div>,
    marker.getElement(),
  );
}

/** Returns the map components on maplibre-gl, reading `device-file://` URLs from the fake files. */
export function createBrowserMap({ files, network }) {
  const createNotFoundError = (url) =>
    Object.assign(new Error(`${url} is unavailable`), { status: 404 });
  maplibregl.addProtocol('device-file', async ({ url }) => {
    const path = decodeURI(url.slice(FILE_URI_PREFIX.length));
    if (!(await files.hasFile(path))) throw createNotFoundError(url);
    return { data: (await files.readBytes(path)).slice().buffer };
  });
  maplibregl.addProtocol('offline', ({ url }) => Promise.reject(createNotFoundError(url)));

  async function transformRequest(url) {
    return { url: url.startsWith('http') && !(await network.getIsOnline()) ? OFFLINE_URL : url };
  }

  function MapView({ mapStyle, camera, isInteractive, children, ...handlers }) {
    const containerRef = useRef(null);
    const [map, setMap] = useState(null);
    const [initialProps] = useState({ mapStyle, camera, isInteractive });
    const emitEvent = useEffectEvent((handlerName, value) => handlers[handlerName]?.(value));

    useEffect(() => {
      const { center, zoom, bearing } = initialProps.camera;
      const instance = new maplibregl.Map({
        container: containerRef.current,
        style: initialProps.mapStyle,
        interactive: initialProps.isInteractive,
        center: toLngLat(center),
        zoom,
        bearing,
        maxPitch: 0,
        attributionControl: false,
        transformRequest,
      });
      instance.on('error', reportMapError);
      instance.on('move', (event) => emitEvent('onCameraMove', toCameraEvent(event)));
      instance.on('moveend', (event) => emitEvent('onCameraIdle', toCameraEvent(event)));
      instance.once('style.load', () => setMap(instance));
      observePresses(instance, (handlerName, value) => emitEvent(handlerName, value));
      // Tests wait for `map.loaded()` through the container.
      containerRef.current.map = instance;
      // Children remove their layers after this cleanup, so the map must outlive it.
      return () => setTimeout(() => instance.remove());
    }, [initialProps]);

    useEffect(() => {
      const { center, zoom, bearing, durationMs } = camera;
      map?.easeTo({ center: toLngLat(center), zoom, bearing, duration: durationMs });
    }, [map, camera]);

    useEffect(() => {
      if (map && map.getGlyphs() !== mapStyle.glyphs) map.setGlyphs(mapStyle.glyphs);
    }, [map, mapStyle.glyphs]);

    return (
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
        {map && <MapContext value={map}>{children}</MapContext>}
      </div>
    );
  }

  return { MapView, MapSource, MapMarker };
}
