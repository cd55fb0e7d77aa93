import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from './runtimeContext.js';

/** Calls `onBack` instead of navigating when Android's back button is pressed; null disables it. */
export function useBackHandler(onBack) {
  const { backButton } = useRuntime().platform;
  const isEnabled = Boolean(onBack);
  const handleBack = useEffectEvent(() => onBack());
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handleBack()) : undefined),
    [backButton, isEnabled],
  );
}
