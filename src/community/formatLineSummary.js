import { formatDistance, formatElevation } from '../ui/formatUnits.js';

/** Returns "9.4 km · 612 m climb", without the climb when `gainM` is null. */
export function formatLineSummary({ distanceM, gainM }, units) {
  const distance = formatDistance(distanceM, units);
  return gainM === null ? distance : `${distance} · ${formatElevation(gainM, units)} climb`;
}
