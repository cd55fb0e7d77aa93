import Flatbush from 'flatbush';
import { getCumulativeDistancesM, getDistanceM } from '../geo/distance.js';
import {
  getMetresPerPixel,
  projectPosition,
  unprojectPoint,
  WORLD_SIZE_PX,
} from '../geo/mercator.js';

/** Projects `points` to Web Mercator, with x continuous across the antimeridian. */
function projectLine(points) {
  const xs = new Float64Array(points.length);
  const ys = new Float64Array(points.length);
  points.forEach((point, index) => {
    const { x, y } = projectPosition(point);
    xs[index] = index === 0 ? x : x + Math.round(xs[index - 1] - x);
    ys[index] = y;
  });
  return { xs, ys };
}

/** Returns the index of the first point of every edge that has a length. */
function listEdgeStarts(distancesM) {
  const startIndexes = [];
  for (let index = 0; index < distancesM.length - 1; index += 1) {
    if (distancesM[index + 1] > distancesM[index]) startIndexes.push(index);
  }
  return startIndexes;
}

/**
 * A spatial index of the edges of a line. `progressM` is the distance along the line. Throws when
 * the line has no length.
 */
export function createRouteIndex(points) {
  const distancesM = getCumulativeDistancesM(points);
  const edgeStarts = listEdgeStarts(distancesM);
  if (edgeStarts.length === 0) throw new Error(`points (${points.length}) have no length`);
  const { xs, ys } = projectLine(points);
  const tree = new Flatbush(edgeStarts.length);
  for (const index of edgeStarts) {
    tree.add(
      Math.min(xs[index], xs[index + 1]),
      Math.min(ys[index], ys[index + 1]),
      Math.max(xs[index], xs[index + 1]),
      Math.max(ys[index], ys[index + 1]),
    );
  }
  tree.finish();

  function projectQuery(position) {
    const { x, y } = projectPosition(position);
    return { x: x + Math.round((tree.minX + tree.maxX) / 2 - x), y };
  }

  /** Returns the point of an edge nearest to `query`; `offset` is in Mercator units. */
  function projectOnEdge(edgeIndex, query) {
    const index = edgeStarts[edgeIndex];
    const deltaX = xs[index + 1] - xs[index];
    const deltaY = ys[index + 1] - ys[index];
    const dotProduct = (query.x - xs[index]) * deltaX + (query.y - ys[index]) * deltaY;
    const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (deltaX ** 2 + deltaY ** 2));
    const x = xs[index] + deltaX * fraction;
    const y = ys[index] + deltaY * fraction;
    const progressM = distancesM[index] + (distancesM[index + 1] - distancesM[index]) * fraction;
    return { x, y, fraction, progressM, offset: Math.hypot(query.x - x, query.y - y) };
  }

  function isLocalMinimum(edgeIndex, { fraction, offset }, query) {
    if (fraction > 0 && fraction < 1) return true;
    const neighborIndex = edgeIndex + (fraction === 0 ? -1 : 1);
    if (neighborIndex < 0 || neighborIndex === edgeStarts.length) return true;
    const neighbor = projectOnEdge(neighborIndex, query);
    return neighbor.fraction === 1 - fraction || neighbor.offset >= offset;
  }

  return {
    distancesM,
    lengthM: distancesM[points.length - 1],

    /** Returns the `{ position, distanceM }` of the line's nearest point to `position`. */
    findNearest(position) {
      const query = projectQuery(position);
      // The tree ranks bounding boxes, so its first result is only an upper bound.
      let nearest = projectOnEdge(tree.neighbors(query.x, query.y, 1)[0], query);
      for (const edgeIndex of tree.neighbors(query.x, query.y, Infinity, nearest.offset)) {
        const projection = projectOnEdge(edgeIndex, query);
        if (projection.offset < nearest.offset) nearest = projection;
      }
      const nearestPosition = unprojectPoint(nearest);
      return { position: nearestPosition, distanceM: getDistanceM(position, nearestPosition) };
    },

    /** Returns `{ progressM, distanceM }` for each local minimum of distance within `radiusM`. */
    listCandidates(position, radiusM) {
      const query = projectQuery(position);
      const metresPerUnit = getMetresPerPixel(position.lat, 0) * WORLD_SIZE_PX;
      const radius = radiusM / metresPerUnit;
      const { x, y } = query;
      const candidates = [];
      for (const edgeIndex of tree.search(x - radius, y - radius, x + radius, y + radius)) {
        const projection = projectOnEdge(edgeIndex, query);
        if (projection.offset <= radius && isLocalMinimum(edgeIndex, projection, query)) {
          candidates.push({
            progressM: projection.progressM,
            distanceM: projection.offset * metresPerUnit,
          });
        }
      }
      return candidates;
    },
  };
}
