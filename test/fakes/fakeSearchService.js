export function createFakeSearchService() {
  return {};
}
