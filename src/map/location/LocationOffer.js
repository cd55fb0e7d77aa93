import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { selectLocationProblem } from './locationSlice.js';

/** Gives the reason for the location prompt until the user has answered it once. */
export function LocationOffer() {
  const { location } = useRuntime();
  const isUndetermined = useSelector(selectLocationProblem) === 'undetermined';
  const [isDismissed, setIsDismissed] = useState(false);
  const [requestPermission] = useAction(
    () => location.requestPermission('foreground'),
    'Location could not be turned on. Try again.',
  );
  if (!isUndetermined || isDismissed) return null;
  return (
    <Banner
      isFloating
      tone="info"
      icon="crosshairs-gps"
      title="See where you are"
      message="Allow location to start the map at your position."
      actionLabel="Allow"
      onAction={requestPermission}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
