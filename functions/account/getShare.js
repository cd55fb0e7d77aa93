import { onCall } from 'firebase-functions/https';
import { readPublicShare } from './shares.js';

/** Returns a share, or null, to anyone who has its id, guests included. */
export const getShare = onCall((request) => readPublicShare(request.data?.shareId));
