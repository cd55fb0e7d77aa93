export { cleanUpRoute, cleanUpTrack } from './cleanUpLine.js';
export { createShare } from './createShare.js';
export { deleteAccount } from './deleteAccount.js';
export { getShare } from './getShare.js';
export { revokeShare } from './revokeShare.js';
export { viewShare } from './viewShare.js';
