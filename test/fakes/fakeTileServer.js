export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1);
export const RESPONSE_DELAY_MS = 10;

export function getDefaultResponse(url) {
  if (url.includes('/glyphs/')) return { body: Uint8Array.of(0x0a, 0) };
  return { body: url.includes('/vector/') ? Uint8Array.of(0x1a, 0) : PNG_BYTES };
}

/** `server.respond(url)` overrides a response with `{ status?, contentType?, body? }`, or throws. */
export function createFakeTileServer() {
  const server = { urls: [], activeCount: 0, maxActiveCount: 0, respond: () => null };
  server.fetch = async (url, { signal }) => {
    server.urls.push(url);
    server.activeCount += 1;
    server.maxActiveCount = Math.max(server.maxActiveCount, server.activeCount);
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    server.activeCount -= 1;
    if (signal.aborted) throw new Error('Aborted');
    const {
      status = 200,
      contentType,
      body,
    } = { ...getDefaultResponse(url), ...server.respond(url) };
    return {
      status,
      ok: status === 200,
      headers: { get: () => contentType },
      text: async () => '',
      arrayBuffer: async () => body.buffer,
    };
  };
  return server;
}
