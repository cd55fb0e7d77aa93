import { createHttpRequester } from './requestHttp.js';

const URL = 'test://service/data';

const createRequester = (fetch) => createHttpRequester({ fetch, userAgent: 'Headland/1' });
const respondWith = (body, init) => createRequester(async () => new Response(body, init));
const fetchUntilAborted = (url, { signal }) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

test("sends the app's User-Agent", async () => {
  const requestHttp = createRequester(async (url, { headers }) => Response.json(headers));

  expect((await requestHttp(URL)).body).toEqual({ 'User-Agent': 'Headland/1' });
});

test('rejects an error status with its body', async () => {
  await expect(respondWith('Busy', { status: 503 })(URL)).rejects.toMatchObject({
    reason: 'status',
    status: 503,
    body: 'Busy',
  });
});

test('rejects invalid JSON', async () => {
  await expect(respondWith('<html>')(URL)).rejects.toMatchObject({ reason: 'malformed' });
});

test('rejects after the timeout', async () => {
  await expect(createRequester(fetchUntilAborted)(URL, { timeoutMs: 1 })).rejects.toMatchObject({
    reason: 'timeout',
  });
});

test('rejects when the caller cancels', async () => {
  const controller = new AbortController();
  const request = createRequester(fetchUntilAborted)(URL, { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toMatchObject({ reason: 'cancelled' });
});
