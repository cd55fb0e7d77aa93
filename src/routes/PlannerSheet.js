import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MapSheet } from '../map/components/MapSheet.js';
import { moveCamera } from '../map/mapSlice.js';
import { Button } from '../ui/Button.js';
import { IconLabel } from '../ui/IconLabel.js';
import { layoutStyles, Row } from '../ui/Row.js';
import { useRuntime } from '../ui/runtimeContext.js';
import { LegFailureBanner } from './components/LegFailureBanner.js';
import { ModeControl } from './components/ModeControl.js';
import { PlannerHint } from './components/PlannerHint.js';
import { RouteSummary } from './components/RouteSummary.js';
import { SaveRouteSheet } from './components/SaveRouteSheet.js';
import { StopEditor } from './components/StopEditor.js';
import { useGpxImport } from './import/useGpxImport.js';
import { getDraftTarget } from './openPlanner.js';
import {
  selectDraft,
  selectSelectedStopIndex,
  setPreferredMode,
  setSelectedStopIndex,
} from './plannerSlice.js';
import { selectActiveMode } from './services/plannerController.js';
import { summarizeLegs } from './summarizeLegs.js';

function DraftOverview({ draft, onImport, onSave }) {
  const { services } = useRuntime();
  const dispatch = useDispatch();
  const mode = useSelector((state) => selectActiveMode(state, services));
  const summary = useMemo(() => summarizeLegs(draft.legs), [draft.legs]);
  return (
    <>
      {draft.recordId && (
        <IconLabel icon="pencil-outline" label={`Editing “${draft.name}”`} numberOfLines={1} />
      )}
      <ModeControl
        label="Way to the next stop"
        mode={mode}
        onChange={(value) => dispatch(setPreferredMode(value))}
      />
      <LegFailureBanner legs={draft.legs} />
      {draft.legs.length === 0 ? (
        <PlannerHint hasStart={draft.stops.length > 0} />
      ) : (
        <RouteSummary summary={summary} />
      )}
      <Row>
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label="Import GPX"
          style={layoutStyles.fill}
          onPress={onImport}
        />
        <Button
          label="Save route"
          disabled={summary.distanceM === 0}
          isLoading={summary.isPending}
          style={layoutStyles.fill}
          onPress={onSave}
        />
      </Row>
    </>
  );
}

export function PlannerSheet({ onClose }) {
  const { planner, store } = useRuntime();
  const draft = useSelector(selectDraft);
  const stopIndex = useSelector(selectSelectedStopIndex);
  const [isNaming, setIsNaming] = useState(false);
  const clearSelection = () => store.dispatch(setSelectedStopIndex(null));
  const { startImport, importSheet } = useGpxImport({
    onLineChosen(line) {
      planner.importLine(line);
      store.dispatch(moveCamera(getDraftTarget(selectDraft(store.getState()))));
    },
  });

  return (
    <>
      <MapSheet onClose={onClose} onBack={stopIndex === null ? onClose : clearSelection}>
        {stopIndex === null ? (
          <DraftOverview draft={draft} onImport={startImport} onSave={() => setIsNaming(true)} />
        ) : (
          <StopEditor draft={draft} stopIndex={stopIndex} onDone={clearSelection} />
        )}
      </MapSheet>
      {importSheet}
      {isNaming && <SaveRouteSheet onClose={() => setIsNaming(false)} />}
    </>
  );
}
