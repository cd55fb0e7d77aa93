export const weatherFeature = {};
