import { getBatteryLevelAsync } from 'expo-battery';

export const battery = {
  /** Returns the charge from 0 to 100, or null when the system reports -1 for unknown. */
  async getLevelPercent() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
