import { findNearest } from '../../src/weather/findNearest.js';
import { getTimeZone, HOUR_MS } from '../../src/weather/zonedTime.js';

const FORECAST_HOUR_COUNT = 156;
const LAPSE_RATE_C_PER_M = 0.0055;
const FRONT_PERIOD_HOURS = 19;
const MAX_PLACE_DISTANCE_M = 40_000;

function describeSky(wetness, temperatureC) {
  if (wetness > 0.6 && temperatureC < 1) return { condition: 'snow', summary: 'Snow likely' };
  if (wetness > 0.9) return { condition: 'heavyRain', summary: 'Heavy rain' };
  if (wetness > 0.6) return { condition: 'rain', summary: 'Rain showers' };
  if (wetness > 0.4) return { condition: 'cloudy', summary: 'Mostly cloudy' };
  if (wetness > 0.1) return { condition: 'partlyCloudy', summary: 'Partly cloudy' };
  return { condition: 'clear', summary: 'Clear' };
}

/** A daily temperature cycle, with a front every 19 hours. */
function createHour(hourIndex, lon, elevationM) {
  const solarHour = (hourIndex + lon / 15) % 24;
  const wetness = (1 + Math.sin((2 * Math.PI * hourIndex) / FRONT_PERIOD_HOURS)) / 2;
  const dailyCycleC = 3.5 * Math.cos((2 * Math.PI * (solarHour - 14)) / 24);
  const temperatureC = 13 + dailyCycleC - 2 * wetness - LAPSE_RATE_C_PER_M * elevationM;
  return {
    startMs: hourIndex * HOUR_MS,
    temperatureC,
    windSpeedMps: 1.5 + 5 * wetness + elevationM / 1000,
    windDirectionDegrees: 290 - 100 * wetness,
    precipitationPercent: 5 * Math.round(18 * wetness ** 2),
    ...describeSky(wetness, temperatureC),
  };
}

/** `places` is a list of `{ name, kind, ele, lat, lon }`; the nearest one sets the elevation. */
export function createFakeForecast(places, position, nowMs) {
  const { item: place, distanceM } = findNearest(places, position);
  const isOnIsland = distanceM < MAX_PLACE_DISTANCE_M;
  const towns = places.filter(({ kind }) => kind === 'town');
  return {
    provider: isOnIsland ? 'nws' : 'openMeteo',
    creditUrl: isOnIsland ? undefined : 'https://open-meteo.example',
    placeName: isOnIsland ? findNearest(towns, position).item.name : null,
    timeZone: getTimeZone(position),
    hours: Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) =>
      createHour(Math.floor(nowMs / HOUR_MS) + index, position.lon, isOnIsland ? place.ele : 0),
    ),
  };
}

export function createFakeWeatherAlerts(nowMs) {
  const hourMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  return [
    {
      event: 'Small Craft Advisory',
      severity: 'Minor',
      startsMs: hourMs + 3 * HOUR_MS,
      endsMs: hourMs + 20 * HOUR_MS,
      description: 'South-west winds 20 to 30 knots and seas 7 to 10 feet around Alder Island.',
      instruction: null,
    },
    {
      event: 'High Wind Warning',
      severity: 'Severe',
      startsMs: hourMs,
      endsMs: hourMs + 9 * HOUR_MS,
      description:
        'South-west winds 35 to 45 mph, with gusts up to 70 mph on exposed ridges. ' +
        'Falling trees may block forest roads.',
      instruction: 'Stay off ridges and out of the forest until the wind drops.',
    },
  ];
}
