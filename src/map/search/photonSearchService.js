export function createPhotonSearchService() {}
