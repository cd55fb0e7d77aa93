import { isSunUp } from '../geo/sunTimes.js';
import { colors } from '../ui/theme.js';
import { HOUR_MS } from './zonedTime.js';

const DAY_ICONS = {
  clear: { name: 'weather-sunny', color: colors.warning },
  partlyCloudy: { name: 'weather-partly-cloudy', color: colors.warning },
  cloudy: { name: 'weather-cloudy', color: colors.text },
  fog: { name: 'weather-fog', color: colors.mutedText },
  rain: { name: 'weather-rainy', color: colors.primaryText },
  heavyRain: { name: 'weather-pouring', color: colors.primaryText },
  sleet: { name: 'weather-snowy-rainy', color: colors.primaryText },
  snow: { name: 'weather-snowy', color: colors.text },
  thunderstorm: { name: 'weather-lightning-rainy', color: colors.warning },
  unknown: { name: 'thermometer', color: colors.mutedText },
};

const NIGHT_ICONS = {
  ...DAY_ICONS,
  clear: { name: 'weather-night', color: colors.text },
  partlyCloudy: { name: 'weather-night-partly-cloudy', color: colors.text },
};

/** Returns the `{ name, color }` of the icon for a forecast hour at `position`. */
export function getConditionIcon({ condition, startMs }, position) {
  return (isSunUp(startMs + HOUR_MS / 2, position) ? DAY_ICONS : NIGHT_ICONS)[condition];
}
