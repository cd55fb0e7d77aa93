export const followFeature = {};
