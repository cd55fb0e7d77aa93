import { registerLocationTask } from './location.js';
import { registerWidgetTask } from './widgets.js';

/** Must run at module scope of the entry point, before any UI exists. */
export function registerBackgroundTasks(runtime) {
  registerLocationTask(runtime.location);
  registerWidgetTask(runtime);
}
