export { cleanUpDeletedPost } from './cleanUpDeletedPost.js';
export { hideReportedPost } from './hideReportedPost.js';
export { updateAuthorName } from './updateAuthorName.js';
