export function VehicleControls() {
  return null;
}
