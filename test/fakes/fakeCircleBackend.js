/**
 * The circle backend in memory. `writes` lists the committed shares. While `gate` holds a promise,
 * a write waits for it before its read, and fails if it rejects.
 */
export function createFakeCircleBackend() {
  const backend = {
    circleHandlers: null,
    sharesHandlers: null,
    writes: [],
    gate: null,
    observeCircle(userId, handlers) {
      backend.circleHandlers = handlers;
      return () => (backend.circleHandlers = null);
    },
    observeShares(circleId, handlers) {
      backend.sharesHandlers = handlers;
      return () => (backend.sharesHandlers = null);
    },
    async writeShare({ shouldWrite, ...share }) {
      await backend.gate;
      if (!shouldWrite(backend.writes.at(-1)?.position === null)) return false;
      backend.writes.push(share);
      return true;
    },
  };
  return backend;
}
