const ARCHIVE_BOUNDS = [-126.5625, 45.089, -120.9375, 50.7365];

/** Returns the development tile sources. Their fields override the layer catalog's. */
export function createTileSources(tileServerUrl) {
  const createSource = (name, maxZoom, averageTileBytes) => ({
    url: `${tileServerUrl}/${name}/{z}/{x}/{y}`,
    minZoom: 8,
    maxZoom,
    bounds: ARCHIVE_BOUNDS,
    ...(averageTileBytes && { offline: { averageTileBytes } }),
  });
  return {
    topo: createSource('topo', 16, 10_000),
    satellite: createSource('satellite', 15, 4500),
    nautical: createSource('nautical', 14, 2000),
    streams: createSource('streams', 14, 1000),
    watersheds: createSource('watersheds', 14, 1000),
    // Keeps the catalog's `offline` field, which holds the provider's download limits.
    vector: createSource('vector', 14),
    elevation: createSource('elevation', 13, 14_000),
    glyphs: { url: `${tileServerUrl}/glyphs/{fontstack}/{range}.pbf` },
  };
}
