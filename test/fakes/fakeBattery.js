export function createFakeBattery() {
  return {};
}
