import { createHttpRequester } from '../../src/core/requestHttp.js';

/** A reply that never arrives, so the request ends with its timeout. */
export const NO_REPLY = { hasNoReply: true };

/**
 * Returns the real `requestHttp`, with a 1 ms timeout, over a `fetch` that answers with `replies`
 * (`{ body, status? }`) in order. `requests` collects `{ url, ...init }`.
 */
export function createHttpStub(...replies) {
  const requests = [];
  async function fetch(url, init) {
    const { body, status = 200, hasNoReply } = replies[requests.length];
    requests.push({ url, ...init });
    if (hasNoReply) {
      await new Promise((resolve, reject) => init.signal.addEventListener('abort', reject));
    }
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return { ok: status === 200, status, headers: new Headers(), text: async () => text };
  }
  const requestHttp = createHttpRequester({ fetch, userAgent: 'Headland/test' });
  return {
    requests,
    requestHttp: (url, options) => requestHttp(url, { ...options, timeoutMs: 1 }),
  };
}
