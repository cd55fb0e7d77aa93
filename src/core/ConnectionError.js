/** A request did not reach the server, or its response was lost. It may still have been applied. */
export class ConnectionError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'ConnectionError';
  }
}
