import { getDistanceM } from '../geo/distance.js';
import { getMetresPerPixel } from '../geo/mercator.js';
import { getPositionBelowCenter, resolveTarget } from './cameraGeometry.js';

const CAMERA = { center: { lat: 47, lon: -123 }, zoom: 13, bearing: 0 };
const VIEWPORT = { width: 390, height: 844, topPadding: 44, bottomPadding: 400 };

test('fits bounds into the area above the sheet', () => {
  const { center, zoom } = resolveTarget({ bounds: [-123, 47, -123, 47.1] }, CAMERA, VIEWPORT);

  const heightPx =
    getDistanceM({ lat: 47, lon: -123 }, { lat: 47.1, lon: -123 }) /
    getMetresPerPixel(center.lat, zoom);
  expect(heightPx).toBeCloseTo(328, -0.5);
});

test('fits bounds across the antimeridian closely', () => {
  const { center, zoom } = resolveTarget({ bounds: [179.9995, 0, 180.0005, 0] }, CAMERA, VIEWPORT);

  expect([Math.abs(center.lon), zoom]).toEqual([expect.closeTo(180, 6), 15]);
});

test('with east at the top, the position below the centre lies to the west', () => {
  const { lat, lon } = getPositionBelowCenter({ ...CAMERA, bearing: 90 }, 100);

  expect(lat).toBeCloseTo(47, 6);
  expect(lon).toBeLessThan(-123);
});
