import { useState } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { ListRow } from '../../ui/ListRow.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { openPlanner } from '../openPlanner.js';
import { selectDraft } from '../plannerSlice.js';

/** Reopens a saved route in the planner. Unsaved edits of the same route continue. */
export function EditRouteRow({ record, points }) {
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  if (record.kind !== 'route') return null;

  function replaceDraft() {
    setIsConfirming(false);
    runtime.planner.editRoute(record, points);
    openPlanner(runtime);
  }

  function handlePress() {
    const { recordId, stops } = selectDraft(runtime.store.getState());
    if (stops.length === 0) replaceDraft();
    else if (recordId === record.id) openPlanner(runtime);
    else setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        aria-label="Edit route"
        icon="vector-polyline"
        title="Edit route"
        onPress={handlePress}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Replace your draft route?"
          message={`The planner holds a route that is not saved. Editing “${record.name}” discards it.`}
          confirmLabel="Replace draft"
          onConfirm={replaceDraft}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
