import { onRequest } from 'firebase-functions/https';
import { renderMissingPage, renderSharePage } from './sharePage/renderSharePage.js';
import { readPublicShare } from './shares.js';

const RESPONSE_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  // A cached page would outlive its revocation.
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Serves `<functions URL>/viewShare/<shareId>` as a page without scripts. */
export const viewShare = onRequest(async (request, response) => {
  const shareId = request.path.split('/').filter(Boolean).at(-1);
  const share = await readPublicShare(shareId);
  response
    .status(share ? 200 : 404)
    .set(RESPONSE_HEADERS)
    .send(share ? renderSharePage(shareId, share) : renderMissingPage());
});
