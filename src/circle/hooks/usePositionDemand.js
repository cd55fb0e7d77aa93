import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';

/** Keeps the user's position current, for distances, while the screen is focused. */
export function usePositionDemand() {
  const { location } = useRuntime();
  const consumerName = useId();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    location.setDemand(consumerName, { profile: 'low' });
    return () => void location.setDemand(consumerName, null);
  }, [consumerName, isFocused, location]);
}
