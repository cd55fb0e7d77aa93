import { RequestError } from '../../core/requestHttp.js';

/** Throws a 'malformed' RequestError unless `isValid`. */
export function assertReply(isValid, message) {
  if (!isValid) throw new RequestError('malformed', message);
}

/** Returns `list` when it is an array of objects. `fieldName` names it in the error. */
export function readObjectList(list, fieldName) {
  assertReply(
    Array.isArray(list) && list.every((item) => typeof item === 'object' && item !== null),
    `${fieldName} is not an array of objects`,
  );
  return list;
}

/** Returns the error for a failure that a provider reports inside an HTTP 200 reply. */
export function createEmbeddedError(providerName, description) {
  return new RequestError('status', `${providerName} reported: ${description}`, { status: 200 });
}

export const readNumber = (value) => (Number.isFinite(value) ? value : null);
export const readText = (value) => (typeof value === 'string' && value !== '' ? value : null);
