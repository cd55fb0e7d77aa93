// Expo inlines each EXPO_PUBLIC_ variable at build time, so every name is written out in full.
export function readConfiguration() {
  return {
    operatorContact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
    firebaseOptions: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_URL,
    tileSources: {
      topo: { url: process.env.EXPO_PUBLIC_TOPO_TILE_URL },
      satellite: { url: process.env.EXPO_PUBLIC_SATELLITE_TILE_URL },
      nautical: { url: process.env.EXPO_PUBLIC_NAUTICAL_TILE_URL },
      streams: { url: process.env.EXPO_PUBLIC_STREAMS_TILE_URL },
      watersheds: { url: process.env.EXPO_PUBLIC_WATERSHEDS_TILE_URL },
      vector: { url: process.env.EXPO_PUBLIC_VECTOR_TILE_URL },
      elevation: { url: process.env.EXPO_PUBLIC_ELEVATION_TILE_URL },
      glyphs: { url: process.env.EXPO_PUBLIC_GLYPH_URL },
    },
    serviceUrls: {
      nws: process.env.EXPO_PUBLIC_NWS_URL,
      openMeteo: process.env.EXPO_PUBLIC_OPEN_METEO_URL,
      openMeteoCredit: process.env.EXPO_PUBLIC_OPEN_METEO_CREDIT_URL,
      tides: process.env.EXPO_PUBLIC_TIDES_URL,
      radar: process.env.EXPO_PUBLIC_RADAR_URL,
      overpass: process.env.EXPO_PUBLIC_OVERPASS_URL,
      photon: process.env.EXPO_PUBLIC_PHOTON_URL,
      valhalla: process.env.EXPO_PUBLIC_VALHALLA_URL,
    },
  };
}
