export function createFakeAlerts() {
  return {};
}
