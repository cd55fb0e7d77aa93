import { useDispatch } from 'react-redux';
import { moveCamera } from '../../map/mapSlice.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SheetHeader } from '../../ui/Sheet.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { findNearest } from '../findNearest.js';
import { findCurrentHour, parsePositionKey } from '../forecast.js';
import { getTimeZone } from '../zonedTime.js';
import { AlertList } from './AlertList.js';
import { CurrentHeader, CurrentStats } from './CurrentConditions.js';
import { DataNotice } from './DataNotice.js';
import { HourlyForecast } from './HourlyForecast.js';

/** Moves the map to the nearest stored forecast, so that it is shown for its own place. */
function StoredForecastButton({ position }) {
  const dispatch = useDispatch();
  const storedKeys = useRuntime().weatherCache.forecasts.listStoredKeys();
  const nearest = findNearest(storedKeys.map(parsePositionKey), position);
  if (!nearest) return null;
  return (
    <Button
      variant="secondary"
      icon="map-marker-outline"
      label="Go to the nearest saved forecast"
      onPress={() => dispatch(moveCamera({ center: nearest.item }))}
    />
  );
}

function MissingForecast({ forecast: { value, status }, position }) {
  if (value === null) {
    return (
      <Banner
        tone="info"
        icon="weather-sunny-off"
        title="No forecast for this place"
        message="Forecasts cover land in the United States."
      />
    );
  }
  if (value) {
    return (
      <Banner
        icon="weather-cloudy-clock"
        title="The forecast is out of date"
        message="It no longer covers the present hour."
      />
    );
  }
  if (status === 'offline') return <StoredForecastButton position={position} />;
  if (status !== 'loading') return null;
  return (
    <>
      <Skeleton height={84} />
      <Skeleton height={130} />
    </>
  );
}

export function ForecastSection({ forecast, alerts, position, nowMs }) {
  const hour = forecast.value && findCurrentHour(forecast.value, nowMs);
  const timeZone = forecast.value?.timeZone ?? getTimeZone(position);
  return (
    <>
      {hour ? (
        <CurrentHeader {...{ forecast, hour, position, nowMs }} />
      ) : (
        <SheetHeader title="Weather & tides" />
      )}
      <DataNotice data={forecast} subject="the forecast" />
      <AlertList {...{ alerts, timeZone, nowMs }} />
      {hour ? (
        <>
          <CurrentStats {...{ hour, timeZone, position, nowMs }} />
          <HourlyForecast forecast={forecast.value} position={position} nowMs={nowMs} />
        </>
      ) : (
        <MissingForecast forecast={forecast} position={position} />
      )}
    </>
  );
}
