import { useDispatch, useSelector } from 'react-redux';
import { LocationBanner } from './LocationBanner.js';
import { selectBlockedPurpose, setBlockedPurpose } from './locationSlice.js';

/** The map's banner after an action that needed location was refused. */
export function BlockedLocationBanner() {
  const dispatch = useDispatch();
  const purpose = useSelector(selectBlockedPurpose);
  if (!purpose) return null;
  return (
    <LocationBanner
      isFloating
      purpose={purpose}
      onDismiss={() => dispatch(setBlockedPurpose(null))}
    />
  );
}
