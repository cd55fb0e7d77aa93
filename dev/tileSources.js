const ARCHIVE_BOUNDS = [-126.5625, 45.089, -120.9375, 50.7365];

/** Returns the development tile sources. Their zooms and bounds override the layer catalog's. */
export function createTileSources(tileServerUrl) {
  const createSource = (name, maxZoom) => ({
    url: `${tileServerUrl}/${name}/{z}/{x}/{y}`,
    minZoom: 8,
    maxZoom,
    bounds: ARCHIVE_BOUNDS,
  });
  return {
    topo: createSource('topo', 16),
    satellite: createSource('satellite', 15),
    nautical: createSource('nautical', 14),
    streams: createSource('streams', 14),
    watersheds: createSource('watersheds', 14),
    vector: createSource('vector', 14),
    elevation: createSource('elevation', 13),
    glyphs: { url: `${tileServerUrl}/glyphs/{fontstack}/{range}.pbf` },
  };
}
