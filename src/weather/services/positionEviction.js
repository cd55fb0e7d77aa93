import { getDistanceM } from '../../geo/distance.js';
import { parsePositionKey } from '../forecast.js';
import { DAY_MS } from '../zonedTime.js';

const FORECAST_DURATION_MS = 7 * DAY_MS;

/**
 * Returns the index of the item to evict from `items` (`{ key, updatedAtMs }`, oldest first): an
 * expired one, or else the one nearest to its successor. A drive writes an item every 1.5 km, and
 * evicting by age alone would delete the forecast that was loaded for its destination.
 */
export function findPositionEvictionIndex(items) {
  if (items.at(-1).updatedAtMs - items[0].updatedAtMs > FORECAST_DURATION_MS) return 0;
  const positions = items.map(({ key }) => parsePositionKey(key));
  const successorDistancesM = positions
    .slice(1)
    .map((successor, index) => getDistanceM(positions[index], successor));
  return successorDistancesM.indexOf(Math.min(...successorDistancesM));
}
