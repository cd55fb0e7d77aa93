import { FieldValue } from 'firebase-admin/firestore';
import { object } from 'yup';
import { defineUserFunction } from '../common/callable.js';
import { runContendedTransaction } from '../common/runContendedTransaction.js';
import { getShareRef, readOwnedRecord, RECORD_ADDRESS_FIELDS, writeShareId } from './shares.js';

export const revokeShare = defineUserFunction(object(RECORD_ADDRESS_FIELDS), ({ userId, data }) =>
  runContendedTransaction(async (transaction) => {
    const record = await readOwnedRecord(transaction, userId, data);
    const shareId = record.get('shareId');
    if (!shareId) return;
    await writeShareId(transaction, record, FieldValue.delete());
    transaction.delete(getShareRef(shareId));
  }),
);
