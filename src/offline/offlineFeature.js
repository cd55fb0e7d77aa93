export const offlineFeature = {};
