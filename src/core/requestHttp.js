const DEFAULT_TIMEOUT_MS = 15_000;

/** `reason` is 'network', 'timeout', 'cancelled', 'status' or 'malformed'. */
export class RequestError extends Error {
  constructor(reason, message, { status, body, cause } = {}) {
    super(message, { cause });
    this.name = 'RequestError';
    this.reason = reason;
    this.status = status;
    this.body = body;
  }
}

async function readBody(response, url, responseType) {
  const { status } = response;
  if (!response.ok) {
    const body = await response.text();
    throw new RequestError('status', `${url} returned HTTP ${status}`, { status, body });
  }
  if (responseType === 'bytes') return new Uint8Array(await response.arrayBuffer());
  const text = await response.text();
  if (responseType === 'text') return text;
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new RequestError('malformed', `${url} returned invalid JSON`, { status, cause });
  }
}

function describeFailure(url, cause, callerSignal, requestSignal) {
  if (cause instanceof RequestError) return cause;
  if (callerSignal?.aborted) return new RequestError('cancelled', `${url} was cancelled`);
  if (requestSignal.aborted) return new RequestError('timeout', `${url} timed out`);
  return new RequestError('network', `${url} is unreachable`, { cause });
}

/**
 * Returns `requestHttp(url, options)`, the app's only HTTP function. It resolves with
 * `{ body, contentType }` for a 2xx status and otherwise rejects with a RequestError.
 * `responseType` is 'json', 'text' or 'bytes'; the timeout covers reading the body.
 */
export function createHttpRequester({ fetch, userAgent }) {
  return async function requestHttp(url, options = {}) {
    const { responseType = 'json', timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...init } = options;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, {
        ...init,
        headers: { 'User-Agent': userAgent, ...init.headers },
        signal: controller.signal,
      });
      const body = await readBody(response, url, responseType);
      return { body, contentType: response.headers.get('Content-Type') ?? '' };
    } catch (error) {
      throw describeFailure(url, error, signal, controller.signal);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
