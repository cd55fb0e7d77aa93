export function createFakeBattery() {
  return { getLevelPercent: async () => 76 };
}
