export const searchFeature = {};
