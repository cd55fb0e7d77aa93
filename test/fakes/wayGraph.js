import { getDistanceM } from '../../src/geo/distance.js';

/** Builds a graph with a node at every vertex of the `ways` features whose kind is in `kinds`. */
export function createWayGraph(ways, kinds) {
  const nodesByKey = new Map();

  function getNode([lon, lat, ele]) {
    const key = `${lon},${lat}`;
    if (!nodesByKey.has(key))
      nodesByKey.set(key, { point: { lat, lon, ele, segment: 0 }, neighbors: [] });
    return nodesByKey.get(key);
  }

  for (const { properties, geometry } of ways.features) {
    if (!kinds.includes(properties.kind)) continue;
    geometry.coordinates.map(getNode).reduce((from, to) => {
      from.neighbors.push(to);
      to.neighbors.push(from);
      return to;
    });
  }
  return [...nodesByKey.values()];
}

export function findNearestNode(graph, position) {
  return graph.reduce((nearest, node) =>
    getDistanceM(node.point, position) < getDistanceM(nearest.point, position) ? node : nearest,
  );
}

/** Returns the points of the shortest path between the nearest nodes, or null if there is none. */
export function findPath(graph, from, to) {
  const endNode = findNearestNode(graph, to);
  const visitedNodes = new Set();
  const frontier = [{ node: findNearestNode(graph, from), distanceM: 0, previous: null }];
  while (frontier.length > 0) {
    const entry = frontier.sort((a, b) => b.distanceM - a.distanceM).pop();
    if (entry.node === endNode) return tracePath(entry);
    if (visitedNodes.has(entry.node)) continue;
    visitedNodes.add(entry.node);
    for (const node of entry.node.neighbors) {
      const distanceM = entry.distanceM + getDistanceM(entry.node.point, node.point);
      frontier.push({ node, distanceM, previous: entry });
    }
  }
  return null;
}

function tracePath(lastEntry) {
  const points = [];
  for (let entry = lastEntry; entry; entry = entry.previous) points.push(entry.node.point);
  return points.reverse();
}

export function findPlace(places, name) {
  const feature = places.features.find(({ properties }) => properties.name === name);
  if (!feature) throw new Error(`places has no feature named "${name}"`);
  const [lon, lat] = feature.geometry.coordinates;
  return { lat, lon };
}

/** Returns the points between two named places of the island. */
export function findIslandPath(
  { places, ways },
  fromName,
  toName,
  kinds = ['trail', 'track', 'road'],
) {
  return findPath(
    createWayGraph(ways, kinds),
    findPlace(places, fromName),
    findPlace(places, toName),
  );
}
