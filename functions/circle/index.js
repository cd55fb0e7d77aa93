export { copyMemberName } from './copyMemberName.js';
export { createCircle } from './createCircle.js';
export { createInvite } from './createInvite.js';
export { leaveCircle } from './leaveCircle.js';
export { previewInvite } from './previewInvite.js';
export { redeemInvite } from './redeemInvite.js';
export { removeMember } from './removeMember.js';
export { renameCircle } from './renameCircle.js';
