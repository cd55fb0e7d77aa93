import { useDispatch, useSelector } from 'react-redux';
import {
  selectIsGuestOfferOpen,
  selectUser,
  setIsGuestOfferOpen,
} from '../../account/accountSlice.js';
import { selectGuestRecords } from '../../tracks/librarySlice.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { describeRecords } from '../describeRecords.js';

export function GuestRecordsOffer() {
  const { library } = useRuntime();
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const isOpen = useSelector(selectIsGuestOfferOpen);
  const guestRecords = useSelector(selectGuestRecords);
  const closeOffer = () => dispatch(setIsGuestOfferOpen(false));
  const [transferRecords, isTransferring] = useAction(async () => {
    await library.transferGuestRecords(user.uid);
    closeOffer();
  }, 'Your tracks could not be added. Free some space and try again.');

  if (!isOpen || guestRecords.length === 0) return null;
  return (
    <ConfirmSheet
      title={`Add ${describeRecords(guestRecords)} to your account?`}
      message={`What you saved as a guest is only on this phone. Add it to ${user.email} to back it up and see it on your other phones. You can also do this later in Settings.`}
      confirmLabel="Add to my account"
      cancelLabel="Not now"
      variant="primary"
      isLoading={isTransferring}
      onConfirm={transferRecords}
      onClose={closeOffer}
    />
  );
}
