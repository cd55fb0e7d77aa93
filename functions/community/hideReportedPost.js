import { onDocumentCreated } from 'firebase-functions/firestore';
import { firestore } from '../common/admin.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';

const HIDING_REPORT_COUNT = 3;
const MAX_COUNTED_REPORT_COUNT = 100;

/** Derives `reportCount` from the stored reports, so a redelivered event changes nothing. */
async function countReports(transaction, postId) {
  const post = await transaction.get(firestore.doc(`posts/${postId}`));
  if (!post.exists) return;
  const reports = await transaction.get(
    firestore.collection('reports').where('postId', '==', postId).limit(MAX_COUNTED_REPORT_COUNT),
  );
  const reporterIds = new Set(reports.docs.map((report) => report.get('reporterId')));
  reporterIds.delete(post.get('authorId'));
  transaction.update(post.ref, {
    reportCount: reporterIds.size,
    hidden: post.get('hidden') || reporterIds.size >= HIDING_REPORT_COUNT,
  });
}

export const hideReportedPost = onDocumentCreated(
  { document: 'reports/{reportId}', retry: true },
  (event) =>
    runContendedTransaction((transaction) => countReports(transaction, event.data.get('postId'))),
);
