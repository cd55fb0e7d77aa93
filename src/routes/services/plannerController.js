import { selectIsOnline } from '../../core/deviceSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { truncateText } from '../../core/truncateText.js';
import { selectRecord } from '../../tracks/librarySlice.js';
import { MAX_NAME_LENGTH } from '../../tracks/recordSchema.js';
import {
  appendStop,
  deleteStop,
  EMPTY_DRAFT,
  hasElevation,
  MAX_STOP_COUNT,
  moveStop,
  rerouteLeg,
  retryLegs,
  reverseDraft,
  splitLeg,
} from '../draft.js';
import { joinLegs, listWaypoints, splitLine } from '../draftLine.js';
import {
  commitDraft,
  resetDraft,
  selectDraft,
  selectPreferredMode,
  setSelectedStopIndex,
  updateDraft,
} from '../plannerSlice.js';
import { createDraftStorage } from './draftStorage.js';
import { selectRoutingProblem, startLegResolver } from './legResolver.js';

/** Returns the mode of the next leg. */
export function selectActiveMode(state, services) {
  return selectRoutingProblem(state, services) ? 'straight' : selectPreferredMode(state);
}

/** Edits, stores and saves the draft route. */
export function createPlannerController(runtime) {
  const { store, services, library } = runtime;
  const storage = createDraftStorage(runtime);

  const getDraft = () => selectDraft(store.getState());
  const getMode = () => selectActiveMode(store.getState(), services);
  const commitEdit = (draft) => store.dispatch(commitDraft(draft));
  const retryFailedLegs = () => store.dispatch(updateDraft(retryLegs(getDraft())));

  /** Returns false, with a notice, when the draft is full. */
  function checkStopCount() {
    if (getDraft().stops.length < MAX_STOP_COUNT) return true;
    store.dispatch(showErrorNotice(`A route can have at most ${MAX_STOP_COUNT} stops.`));
    return false;
  }

  async function saveRoute(name) {
    const draft = getDraft();
    const points = joinLegs(draft.legs);
    const fields = { name, waypoints: listWaypoints(draft) };
    // The library would report the climb of the known legs as that of the whole route.
    if (!draft.legs.every(hasElevation)) fields.gainM = null;
    // A route that was deleted while it was being edited is saved as a new one.
    const record = await (selectRecord(store.getState(), draft.recordId)
      ? library.updateRecord(draft.recordId, fields, points)
      : library.createRecord({ kind: 'route', source: draft.source, ...fields }, points));
    store.dispatch(resetDraft(EMPTY_DRAFT));
    return record;
  }

  return {
    async start() {
      await storage.start();
      startLegResolver(runtime);
      observeStore(store, selectIsOnline, (isOnline) => isOnline && retryFailedLegs());
    },

    /** `stop` is `{ lat, lon, label? }`. */
    addStop({ lat, lon, label }) {
      const stop = { lat, lon, ...(label && { label: truncateText(label, MAX_NAME_LENGTH) }) };
      if (checkStopCount()) commitEdit(appendStop(getDraft(), stop, getMode()));
    },

    /** Inserts and selects a stop halfway between `stopIndex` and the next stop. */
    insertStopAfter(stopIndex) {
      if (!checkStopCount()) return;
      commitEdit(splitLeg(getDraft(), stopIndex));
      store.dispatch(setSelectedStopIndex(stopIndex + 1));
    },

    moveStop: (stopIndex, position) =>
      commitEdit(moveStop(getDraft(), stopIndex, position, getMode())),
    deleteStop: (stopIndex) => commitEdit(deleteStop(getDraft(), stopIndex, getMode())),
    setLegMode: (legIndex, mode) => commitEdit(rerouteLeg(getDraft(), legIndex, mode)),
    reverseRoute: () =>
      commitEdit(reverseDraft(getDraft(), !selectRoutingProblem(store.getState(), services))),
    clearRoute: () => commitEdit(EMPTY_DRAFT),
    importLine: ({ name, points }) =>
      commitEdit({ ...EMPTY_DRAFT, name, source: 'gpx', ...splitLine(points) }),

    editRoute({ id, name, source, waypoints }, points) {
      store.dispatch(resetDraft({ recordId: id, name, source, ...splitLine(points, waypoints) }));
    },

    retryFailedLegs,
    /** Resolves with the route's record and empties the draft. */
    saveRoute,
  };
}
