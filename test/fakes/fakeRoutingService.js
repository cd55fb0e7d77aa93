export function createFakeRoutingService() {
  return {};
}
