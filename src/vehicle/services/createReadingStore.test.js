import { createReadingStore } from './createReadingStore.js';

const createReadings = () => createReadingStore({ now: () => Date.now() });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('drops a value that is not renewed', () => {
  const readings = createReadings();
  readings.addValue('rpm', 800);

  jest.advanceTimersByTime(2499);
  expect(readings.getValue('rpm')).toBe(800);
  jest.advanceTimersByTime(1);
  expect(readings.getValue('rpm')).toBeNull();
});

test('keeps 10 minutes in at most 300 samples', () => {
  const readings = createReadings();

  for (let index = 0; index < 9000; index += 1) {
    readings.addValue('throttlePct', 20);
    jest.advanceTimersByTime(200);
  }

  const history = readings.getHistory('throttlePct');
  expect(history).toHaveLength(300);
  expect(Date.now() - history[0].t).toBe(10 * 60_000);
});

test('keeps the history in time order after the clock is set back', () => {
  const readings = createReadings();
  readings.addValue('voltage', 14);

  jest.setSystemTime(Date.now() - 60_000);
  readings.addValue('voltage', 12);

  expect(readings.getHistory('voltage')).toEqual([{ t: Date.now(), value: 12 }]);
});

test('notifies only the subscribers of the reading', () => {
  const readings = createReadings();
  const listener = jest.fn();
  readings.subscribe('speedKmh', listener);

  readings.addValue('rpm', 800);

  expect(listener).not.toHaveBeenCalled();
});
