import { selectIsOnline } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { applyFailure, applyPath, updateLeg } from '../draft.js';
import { selectDraft, updateDraft } from '../plannerSlice.js';
import { readLegTerrain } from './readLegTerrain.js';
import { RoutingError } from './routingError.js';

/** Returns why legs cannot be routed now: 'unconfigured', 'offline' or null. */
export function selectRoutingProblem(state, services) {
  if (!services.routing) return 'unconfigured';
  return selectIsOnline(state) ? null : 'offline';
}

/**
 * Returns a function that starts `resolveLeg(leg, signal)` on the first leg in `status`, one leg at
 * a time, and aborts it when that leg leaves the draft. `resolveLeg` resolves with an updater.
 */
function createWorker(store, status, resolveLeg) {
  const getDraft = () => selectDraft(store.getState());
  let job = null;

  async function runJob(leg, { signal }) {
    const applyResult = await resolveLeg(leg, signal);
    if (signal.aborted) return;
    job = null;
    store.dispatch(updateDraft(applyResult(getDraft())));
  }

  return function scheduleJob() {
    const pendingLegs = getDraft().legs.filter((leg) => leg.status === status);
    if (job && pendingLegs.includes(job.leg)) return;
    job?.controller.abort();
    job = pendingLegs[0] && { leg: pendingLegs[0], controller: new AbortController() };
    if (job) runJob(job.leg, job.controller).catch(console.error);
  };
}

/** Routes the draft's new legs and reads their terrain, whenever the draft changes. */
export function startLegResolver(runtime) {
  const { store, services } = runtime;

  async function routeLeg(leg, signal) {
    const createFailure = (failure) => (draft) =>
      applyFailure(draft, draft.legs.indexOf(leg), failure);
    const problem = selectRoutingProblem(store.getState(), services);
    if (problem) return createFailure(problem);
    const { stops, legs } = selectDraft(store.getState());
    const [from, to] = stops.slice(legs.indexOf(leg));
    try {
      const path = await services.routing.findPath({ from, to, mode: leg.mode }, { signal });
      return (draft) => applyPath(draft, draft.legs.indexOf(leg), path);
    } catch (error) {
      if (error instanceof RoutingError) return createFailure(error.reason);
      console.warn(`Routing leg ${leg.id} failed`, error);
      return createFailure('unreachable');
    }
  }

  async function measureLeg(leg, signal) {
    const fields = await readLegTerrain(runtime.terrain, leg.points, signal);
    return (draft) => updateLeg(draft, leg.id, { ...fields, status: 'ready' });
  }

  const scheduleRouting = createWorker(store, 'routing', routeLeg);
  const scheduleMeasuring = createWorker(store, 'measuring', measureLeg);

  function scheduleJobs() {
    scheduleRouting();
    scheduleMeasuring();
  }

  observeStore(store, selectDraft, scheduleJobs);
  scheduleJobs();
}
