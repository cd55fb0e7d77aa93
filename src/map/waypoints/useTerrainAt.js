import { useCallback } from 'react';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAsyncValue } from '../../ui/useAsyncValue.js';

/** Returns `{ elevationM, slopeDegrees, isLoading }`; an unknown value is null. */
export function useTerrainAt({ lat, lon }) {
  const { terrain } = useRuntime();
  const loadTerrain = useCallback(
    (signal) =>
      Promise.all([
        terrain.readElevations([{ lat, lon }], { signal }),
        terrain.readSlopes([{ lat, lon }], { signal }),
      ]),
    [terrain, lat, lon],
  );
  const { value: [[elevationM], [slopeDegrees]] = [[null], [null]], isLoading } =
    useAsyncValue(loadTerrain);
  return { elevationM, slopeDegrees, isLoading };
}
