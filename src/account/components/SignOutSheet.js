import { useDispatch, useSelector } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { describeRecords } from '../../sync/describeRecords.js';
import { selectPendingRecords } from '../../tracks/librarySlice.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';

export function SignOutSheet({ user, onClose }) {
  const { account } = useRuntime();
  const dispatch = useDispatch();
  const pendingRecords = useSelector(selectPendingRecords);
  const [signOut, isSigningOut] = useAction(async () => {
    await account.signOut();
    dispatch(showNotice('Signed out'));
  }, 'You could not be signed out. Try again.');

  const message =
    pendingRecords.length > 0
      ? `Not synced yet: ${describeRecords(pendingRecords)}. Nothing is lost: syncing continues when ${user.email} signs in on this phone again.`
      : `Everything is synced to ${user.email}. Your tracks come back when you sign in again.`;
  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      isLoading={isSigningOut}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
