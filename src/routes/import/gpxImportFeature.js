export const gpxImportFeature = {};
