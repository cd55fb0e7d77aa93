import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLocationProblem } from '../../map/location/locationSlice.js';
import { Button } from '../../ui/Button.js';
import { useSharingPermission } from '../hooks/useSharingPermission.js';

/** Opens `Sheet`, which creates or joins a circle, once location is usable. */
export function CircleEntryButton({ Sheet, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { requestLocation, permissionSheet } = useSharingPermission();
  const isBlocked = ![null, 'undetermined'].includes(useSelector(selectLocationProblem));
  return (
    <>
      <Button
        {...buttonProps}
        disabled={isBlocked}
        onPress={async () => setIsOpen(await requestLocation())}
      />
      {permissionSheet}
      {isOpen && <Sheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
