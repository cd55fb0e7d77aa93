/** `reason` is 'noWayNearby', 'noPath', 'tooLong' or 'unreachable'. */
export class RoutingError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'RoutingError';
    this.reason = reason;
  }
}

/** How far from a way a stop may lie, by mode. */
export const MAX_SNAP_DISTANCES_M = { trails: 500, roads: 2000 };
