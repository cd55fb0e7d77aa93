/**
 * Returns a promise that `start(resolve, reject)` settles, and that rejects when `signal` aborts.
 * `start` may return a cleanup function, which runs in either case.
 */
export async function runAbortable(signal, start) {
  if (signal.aborted) throw new Error('signal is aborted');
  let handleAbort;
  let cleanUp;
  try {
    return await new Promise((resolve, reject) => {
      handleAbort = () => reject(new Error('signal is aborted'));
      signal.addEventListener('abort', handleAbort);
      cleanUp = start(resolve, reject);
    });
  } finally {
    signal.removeEventListener('abort', handleAbort);
    cleanUp?.();
  }
}

export function waitForDelay(delayMs, signal) {
  return runAbortable(signal, (resolve) => {
    const timer = setTimeout(resolve, delayMs);
    return () => clearTimeout(timer);
  });
}

export function waitForPromise(promise, signal) {
  return runAbortable(signal, (resolve, reject) => void promise.then(resolve, reject));
}
