import { getDistanceM, getLineLengthM } from '../../src/geo/distance.js';
import { MAX_SNAP_DISTANCES_M, RoutingError } from '../../src/routes/services/routingError.js';
import { createWayGraph, findNearestNode, findPath } from './wayGraph.js';

const MODES = {
  trails: { kinds: ['trail', 'track', 'road'], speedMps: 1.4 },
  roads: { kinds: ['track', 'road'], speedMps: 13 },
};

/** The RoutingService on the island's ways. */
export function createFakeRoutingService({ island, platform }) {
  const graphsByMode = {};
  return {
    async findPath({ from, to, mode }) {
      if (!(await platform.network.getIsOnline())) {
        throw new RoutingError('unreachable', 'isOnline is false');
      }
      const graph = (graphsByMode[mode] ??= createWayGraph(island.ways, MODES[mode].kinds));
      for (const position of [from, to]) {
        const distanceM = getDistanceM(findNearestNode(graph, position).point, position);
        if (distanceM > MAX_SNAP_DISTANCES_M[mode]) {
          throw new RoutingError('noWayNearby', `The nearest way is ${distanceM} m away`);
        }
      }
      const points = findPath(graph, from, to);
      if (!points) throw new RoutingError('noPath', `mode ${mode} has no connecting ways`);
      return {
        points: points.map(({ lat, lon }) => ({ lat, lon })),
        durationS: getLineLengthM(points) / MODES[mode].speedMps,
      };
    },
  };
}
