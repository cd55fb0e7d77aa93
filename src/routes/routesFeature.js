import { setIsFollowingUser } from '../map/mapSlice.js';
import { EditRouteRow } from './components/EditRouteRow.js';
import { PlannerControls } from './components/PlannerControls.js';
import { PlanRouteChip } from './components/PlanRouteChip.js';
import { PlannerLayer } from './layers/PlannerLayer.js';
import { PLANNER_SHEET_NAME } from './openPlanner.js';
import { PlannerSheet } from './PlannerSheet.js';
import { plannerSlice, selectSelectedStopIndex } from './plannerSlice.js';
import { createPlannerController } from './services/plannerController.js';

function handleMapPress({ planner, store, platform }, position) {
  const stopIndex = selectSelectedStopIndex(store.getState());
  if (stopIndex === null) planner.addStop(position);
  else planner.moveStop(stopIndex, position);
  platform.haptics.playImpact();
  // A map that moved with the user would shift under the next tap.
  store.dispatch(setIsFollowingUser(false));
}

export const routesFeature = {
  slices: [plannerSlice],
  persistedState: [{ slice: plannerSlice, formatVersion: 1, fields: ['preferredMode'] }],
  createControllers: (runtime) => ({ planner: createPlannerController(runtime) }),
  mapSheets: {
    [PLANNER_SHEET_NAME]: {
      Component: PlannerSheet,
      Controls: PlannerControls,
      onMapPress: handleMapPress,
    },
  },
  slots: { mapLayers: [PlannerLayer], mapChips: [PlanRouteChip], lineDetailRows: [EditRouteRow] },
};
