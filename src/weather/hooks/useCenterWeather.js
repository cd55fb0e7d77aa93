import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectMapCenter } from '../../map/mapSlice.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { getPositionKey, parsePositionKey } from '../forecast.js';
import { useCachedValue } from './useCachedData.js';

/** Returns the `forecast` and `alerts` data at the map centre, and the `position` they are for. */
export function useCenterWeather({ isEnabled = true } = {}) {
  const { forecasts, alerts } = useRuntime().weatherCache;
  const center = useSelector(selectMapCenter);
  const positionKey = useMemo(
    () => getPositionKey(center, forecasts?.listStoredKeys() ?? []),
    [center, forecasts],
  );
  const requestedKey = isEnabled ? positionKey : null;
  return {
    position: useMemo(() => parsePositionKey(positionKey), [positionKey]),
    forecast: useCachedValue(forecasts, requestedKey),
    alerts: useCachedValue(alerts, requestedKey),
  };
}
