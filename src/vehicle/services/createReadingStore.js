import { READINGS } from '../readings.js';

const HISTORY_DURATION_MS = 10 * 60_000;
const HISTORY_INTERVAL_MS = 2000;

function createEntry() {
  return { value: null, history: [], expiryTimer: null, listeners: new Set() };
}

// A sample from the future remains after the phone's clock was set back.
function dropExpiredSamples(history, nowMs) {
  return history.filter(({ t }) => t <= nowMs && nowMs - t < HISTORY_DURATION_MS);
}

function appendSample(history, sample) {
  const lastSample = history.at(-1);
  if (lastSample && Math.abs(sample.t - lastSample.t) < HISTORY_INTERVAL_MS) return history;
  return [...dropExpiredSamples(history, sample.t), sample];
}

/**
 * Holds each reading's live value and last 10 minutes, in memory. It is outside Redux, so a value
 * notifies only the components that show that reading. A value is null once it is stale.
 */
export function createReadingStore(clock) {
  const entries = Object.fromEntries(Object.keys(READINGS).map((key) => [key, createEntry()]));

  function setValue(entry, value) {
    clearTimeout(entry.expiryTimer);
    entry.value = value;
    entry.listeners.forEach((listener) => listener());
  }

  return {
    getValue: (key) => entries[key].value,
    /** Returns at most 300 `{ t, value }` samples, oldest first. */
    getHistory: (key) => entries[key].history,

    subscribe(key, listener) {
      entries[key].listeners.add(listener);
      return () => entries[key].listeners.delete(listener);
    },

    addValue(key, value) {
      const entry = entries[key];
      entry.history = appendSample(entry.history, { t: clock.now(), value });
      setValue(entry, value);
      entry.expiryTimer = setTimeout(() => setValue(entry, null), READINGS[key].maxAgeMs);
    },

    clearValues() {
      for (const entry of Object.values(entries)) {
        entry.history = dropExpiredSamples(entry.history, clock.now());
        setValue(entry, null);
      }
    },

    clearHistory() {
      for (const entry of Object.values(entries)) {
        entry.history = [];
        setValue(entry, null);
      }
    },
  };
}
