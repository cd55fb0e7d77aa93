export const waypointsFeature = {};
