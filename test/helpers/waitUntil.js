import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `readValue` returns a truthy value, and returns that value. */
export async function waitUntil(readValue, { timeoutMs = 30_000, intervalMs = 20 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Condition was false after timeoutMs ${timeoutMs}: ${readValue}`);
}
