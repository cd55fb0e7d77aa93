import pLimit from 'p-limit';
import { observeSignOut } from '../../account/observeSignOut.js';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { showErrorNotice } from '../../core/noticeSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { getLineLengthM } from '../../geo/distance.js';
import { readPosition } from '../../geo/fix.js';
import { decodePoints, encodePoints } from '../../geo/pointCodec.js';
import { createArrivalEstimator } from '../arrivalEstimator.js';
import {
  endSession,
  selectCheckpoint,
  selectFollowStatus,
  selectIsGuiding,
  selectSession,
  setCanNotify,
  setStatus,
  startSession,
} from '../followSlice.js';
import { createRouteFollower, INITIAL_CHECKPOINT } from '../routeFollower.js';
import { createAnnouncer } from './announcer.js';

const LOCATION_DEMAND = { profile: 'high', description: 'Following a route' };
// A subscription's first fix can be a cached one from long before the session.
const MAX_INITIAL_FIX_AGE_MS = 10_000;

const getPointsPath = ({ id }) => `documents/follow/${id}.json`;

function createGuidance(points, activity, checkpoint) {
  const follower = createRouteFollower(points, checkpoint);
  const estimator = createArrivalEstimator(points, activity, checkpoint.paceRatio);
  const addEstimate = (status) => ({ ...status, ...estimator.updateEstimate(status) });
  return {
    points,
    initialStatus: addEstimate(follower.getStatus()),
    updatePosition: (position) => addEstimate(follower.updatePosition(position)),
  };
}

/**
 * Runs Follow outside React, from fix timestamps. A session keeps its own copy of the line, so it
 * survives a restart and the deletion of the track or route.
 */
export function createFollowController(runtime) {
  const { store, location, flushState } = runtime;
  const { alerts, clock, createId, files } = runtime.platform;
  const announcer = createAnnouncer(runtime);
  const enqueueChange = pLimit(1);
  let guidance = null;

  const updateDemand = () =>
    location.setDemand('follow', selectIsGuiding(store.getState()) ? LOCATION_DEMAND : null);

  async function refreshNotificationPermission() {
    store.dispatch(setCanNotify((await alerts.getNotificationPermission()).isGranted));
  }

  async function finishSessionChange(previousSession) {
    await Promise.all([updateDemand(), announcer.clearAnnouncements(), flushState()]);
    if (previousSession) await files.deleteFile(getPointsPath(previousSession));
  }

  async function startFollowing({ name, points, activity = 'hike' }, checkpoint) {
    const nextGuidance = createGuidance(points, activity, checkpoint);
    const lengthM = getLineLengthM(points);
    const session = { id: createId(), name, activity, lengthM, startedAtMs: clock.now() };
    const linePoints = points.map(({ lat, lon, ele, segment }) => ({ lat, lon, ele, segment }));
    await files.writeFile(getPointsPath(session), encodePoints(linePoints));
    await refreshNotificationPermission();
    const previousSession = selectSession(store.getState());
    guidance = nextGuidance;
    store.dispatch(startSession({ session, status: guidance.initialStatus }));
    await finishSessionChange(previousSession);
  }

  async function reverseDirection() {
    const { name, activity } = selectSession(store.getState());
    const { remainingDistanceM, hasReachedMiddle, paceRatio } = selectFollowStatus(
      store.getState(),
    );
    // Before the middle of the line, the reversed session starts like a new one.
    const progressM = hasReachedMiddle ? remainingDistanceM : 0;
    await startFollowing(
      { name, activity, points: [...guidance.points].reverse() },
      { ...INITIAL_CHECKPOINT, progressM, hasReachedMiddle, paceRatio },
    );
  }

  async function endFollowing() {
    const session = selectSession(store.getState());
    store.dispatch(endSession());
    guidance = null;
    await finishSessionChange(session);
  }

  async function restoreSession(session) {
    try {
      const points = decodePoints(await files.readText(getPointsPath(session)));
      guidance = createGuidance(points, session.activity, selectCheckpoint(store.getState()));
    } catch (error) {
      console.warn(`The line of Follow session ${session.id} is unreadable`, error);
      store.dispatch(endSession());
      store.dispatch(showErrorNotice(`Following “${session.name}” could not be resumed.`));
      return;
    }
    store.dispatch(setStatus(guidance.initialStatus));
    await Promise.all([updateDemand(), refreshNotificationPermission()]);
  }

  async function receiveFixes(fixes) {
    const state = store.getState();
    if (!selectIsGuiding(state)) return;
    const minTimestampMs = selectSession(state).startedAtMs - MAX_INITIAL_FIX_AGE_MS;
    const status = fixes
      .map(readPosition)
      .filter((position) => position && position.t >= minTimestampMs)
      .map(guidance.updatePosition)
      .at(-1);
    if (!status) return;
    store.dispatch(setStatus(status));
    const hasNewCheckpoint = selectCheckpoint(store.getState()) !== selectCheckpoint(state);
    try {
      // The system can suspend the process once the location task has returned or stopped.
      await Promise.all([
        announcer.announceChange(selectFollowStatus(state), status),
        hasNewCheckpoint && flushState(),
      ]);
    } finally {
      if (status.hasArrived) await updateDemand();
    }
  }

  return {
    async start() {
      location.addFixListener(receiveFixes);
      observeStore(store, selectIsForeground, (isForeground) => {
        if (isForeground && guidance) refreshNotificationPermission().catch(console.warn);
      });
      observeSignOut(store, () => {
        if (guidance) enqueueChange(endFollowing).catch(console.warn);
      });
      const session = selectSession(store.getState());
      if (session) await restoreSession(session);
    },

    /** Replaces any session. `line` is `{ name, points, activity? }`, in the direction of travel. */
    startFollowing: (line) => enqueueChange(startFollowing, line, INITIAL_CHECKPOINT),
    reverseDirection: () => enqueueChange(reverseDirection),
    endFollowing: () => enqueueChange(endFollowing),
    getPoints: () => guidance.points,
  };
}
