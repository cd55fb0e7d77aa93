import { firestore } from './admin.js';
import { runContendedTransaction } from './runContendedTransaction.js';

jest.mock('./admin.js', () => ({ firestore: { runTransaction: jest.fn() } }));

const createError = (message) => Object.assign(new Error(message), { code: 3 });
const CLOSED_ERROR = createError('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

beforeEach(() => firestore.runTransaction.mockReset());

test('starts a closed transaction again', async () => {
  firestore.runTransaction.mockRejectedValueOnce(CLOSED_ERROR).mockResolvedValueOnce('joined');

  expect(await runContendedTransaction(() => {})).toBe('joined');
});

test('rejects after 5 restarts', async () => {
  firestore.runTransaction.mockRejectedValue(CLOSED_ERROR);

  await expect(runContendedTransaction(() => {})).rejects.toBe(CLOSED_ERROR);
  expect(firestore.runTransaction).toHaveBeenCalledTimes(6);
});

test('does not restart after another invalid argument', async () => {
  firestore.runTransaction.mockRejectedValue(createError('Document name is invalid.'));

  await expect(runContendedTransaction(() => {})).rejects.toThrow('Document name');
  expect(firestore.runTransaction).toHaveBeenCalledTimes(1);
});
