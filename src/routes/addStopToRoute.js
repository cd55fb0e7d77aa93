import { openPlanner } from './openPlanner.js';

/** Appends a stop to the draft route and opens the planner on the map, from any screen. */
export function addStopToRoute(runtime, { lat, lon, label }) {
  runtime.planner.addStop({ lat, lon, ...(label && { label }) });
  openPlanner(runtime);
}
