import { ConnectionError } from '../core/ConnectionError.js';

const CONNECTION_ADVICE = 'Check your connection and try again.';

export function describeSaveFailure(error) {
  if (error instanceof ConnectionError) return `Your draft is still here. ${CONNECTION_ADVICE}`;
  return error.code === 'not-found'
    ? 'This post was changed or deleted on another device.'
    : 'Something went wrong. Your draft is still here, so you can try again.';
}

export function describeReportFailure(error) {
  return error.code === 'permission-denied'
    ? 'This post is no longer available.'
    : `The report could not be sent. ${CONNECTION_ADVICE}`;
}

export const DELETE_FAILURE_MESSAGE = `The post could not be deleted. ${CONNECTION_ADVICE}`;
