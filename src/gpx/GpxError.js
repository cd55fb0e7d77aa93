/**
 * A file that cannot be imported. `reason` is 'empty', 'notGpx', 'truncated', 'malformed',
 * 'encoding', 'entities', 'position', 'tooLarge', 'tooManyLines' or 'tooManyWaypoints'. `details`
 * has the `lineNumber` and the offending `value` where they apply.
 */
export class GpxError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'GpxError';
    this.reason = reason;
    this.details = details;
  }
}
