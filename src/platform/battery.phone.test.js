import { getBatteryLevelAsync } from 'expo-battery';
import { battery } from './battery.js';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.8199999, 82],
  [0, 0],
  [-1, null],
])('converts the level %p to %p', async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValue(level);
  expect(await battery.getLevelPercent()).toBe(expectedPercent);
});
