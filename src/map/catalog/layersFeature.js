export const layersFeature = {};
