import { openPlanner } from './openPlanner.js';

/** Appends `stop`, `{ lat, lon, label? }`, to the draft and opens the planner, from any screen. */
export function addStopToRoute(runtime, stop) {
  runtime.planner.addStop(stop);
  openPlanner(runtime);
}
