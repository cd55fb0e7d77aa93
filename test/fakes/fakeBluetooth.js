export function createFakeBluetooth() {
  return {};
}
