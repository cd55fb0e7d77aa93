import { useMemo } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';

/**
 * Returns the entries that features list under `mapOverlays`: `{ id, title, subtitle, icon,
 * defaultOpacity, Layer, Details? }`, with an `attribution` text or catalog `sourceIds`.
 */
export function useOverlays() {
  const { features } = useRuntime();
  return useMemo(() => features.flatMap((feature) => feature.mapOverlays ?? []), [features]);
}
