import { createSelector } from '@reduxjs/toolkit';
import {
  selectCircle,
  selectCircleUpdatedAtMs,
  selectCircleUserId,
  selectOtherMembers,
} from '../../circle/circleSlice.js';
import { selectIsCircleDisabled } from '../../circle/members.js';
import { selectIsForeground } from '../../core/deviceSlice.js';
import { observeStore } from '../../core/observeStore.js';
import { selectUnits } from '../../core/settingsSlice.js';
import { selectRecordingStatus } from '../../recording/recordingSlice.js';
import { getWidgetContent } from '../widgetContent.js';
import { selectWidgetChoice } from '../widgetsSlice.js';

const selectMemberStatusKey = createSelector([selectOtherMembers], (members) =>
  members.map(({ userId, isPaused, position }) => [userId, isPaused, position !== null]).join(),
);

// A change of any of these would leave the widget wrong rather than late, so it is not throttled.
const IMMEDIATE_TRIGGERS = [
  selectWidgetChoice,
  selectUnits,
  selectIsForeground,
  selectRecordingStatus,
  selectCircleUserId,
  selectIsCircleDisabled,
  selectMemberStatusKey,
  (state) => selectCircle(state)?.name,
  (state) => selectCircleUpdatedAtMs(state) === null,
];

/** Updates the home-screen widget. It uses no timer, since none may run in the background. */
export function createWidgetController({ store, location, platform: { clock, widgets } }) {
  let drawnContentKey = null;
  let throttledAtMs = -Infinity;

  const getContent = () => getWidgetContent(store.getState(), clock.now());

  async function updateWidget() {
    const content = getContent();
    const contentKey = JSON.stringify(content);
    if (contentKey === drawnContentKey) return;
    drawnContentKey = contentKey;
    try {
      await widgets.updateContent(content);
    } catch (error) {
      drawnContentKey = null;
      console.warn('Updating the widget failed', error);
    }
  }

  async function updateWidgetIfDue() {
    const intervalMs = widgets.updateIntervalsMs[selectWidgetChoice(store.getState())];
    const nowMs = clock.now();
    if (Math.abs(nowMs - throttledAtMs) < intervalMs) return;
    if (JSON.stringify(getContent()) === drawnContentKey) return;
    throttledAtMs = nowMs;
    await updateWidget();
  }

  return {
    getContent,
    start() {
      for (const selectValue of IMMEDIATE_TRIGGERS) observeStore(store, selectValue, updateWidget);
      observeStore(store, selectOtherMembers, updateWidgetIfDue);
      // The recorder's listener is earlier in the list and has already dispatched its summary.
      location.addFixListener(updateWidgetIfDue);
      updateWidget();
    },
  };
}
