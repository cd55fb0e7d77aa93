import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { showNotice } from '../../core/noticeSlice.js';
import { addStopToRoute } from '../../routes/addStopToRoute.js';
import { selectRecord } from '../../tracks/librarySlice.js';
import { Button } from '../../ui/Button.js';
import { ConfirmSheet } from '../../ui/ConfirmSheet.js';
import { IconButton } from '../../ui/IconButton.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { SheetHeader } from '../../ui/Sheet.js';
import { TextField } from '../../ui/TextField.js';
import { colors } from '../../ui/theme.js';
import { useAction } from '../../ui/useAction.js';
import { MapSheet } from '../components/MapSheet.js';
import { PositionDetails } from './components/PositionDetails.js';
import { useTerrainAt } from './useTerrainAt.js';
import { useWaypointForm } from './useWaypointForm.js';
import { describeSaveFailure, WAYPOINT_SCHEMA } from './waypointSchema.js';
import { clearEdits, NEW_WAYPOINT_ID } from './waypointSlice.js';

function WaypointEditor({ waypoint, position, onClose }) {
  const runtime = useRuntime();
  const { library } = runtime;
  const dispatch = useDispatch();
  const { lat, lon } = position;
  const terrain = useTerrainAt(position);
  const [confirmation, setConfirmation] = useState(null);

  function closeEditor() {
    dispatch(clearEdits(waypoint?.id ?? NEW_WAYPOINT_ID));
    onClose();
  }

  async function storeWaypoint(values) {
    const fields = { ...values, ele: waypoint?.ele ?? terrain.elevationM };
    if (waypoint) await library.updateRecord(waypoint.id, fields);
    else await library.createRecord({ kind: 'waypoint', lat, lon, ...fields });
    closeEditor();
    dispatch(showNotice('Waypoint saved'));
  }

  const [saveWaypoint] = useAction(storeWaypoint, describeSaveFailure);
  const form = useWaypointForm(waypoint, saveWaypoint);

  const [deleteWaypoint, isDeleting] = useAction(async () => {
    await library.deleteRecord(waypoint.id);
    closeEditor();
    dispatch(showNotice('Waypoint deleted'));
  }, 'The waypoint could not be deleted.');

  // The planner replaces this sheet, so typed text is saved first.
  const [addToRoute, isAdding] = useAction(async () => {
    const values = WAYPOINT_SCHEMA.validateSync(form.values);
    if (form.hasEdits) await storeWaypoint(values);
    addStopToRoute(runtime, {
      lat,
      lon,
      ...((waypoint || form.hasEdits) && { label: values.name }),
    });
  }, describeSaveFailure);

  const requestClose = () => (form.hasEdits ? setConfirmation('discard') : closeEditor());
  const cancelConfirmation = () => setConfirmation(null);

  return (
    <MapSheet
      maxHeightRatio={0.74}
      onClose={form.hasEdits ? undefined : closeEditor}
      onBack={requestClose}
    >
      <SheetHeader
        title={waypoint ? 'Waypoint' : 'New waypoint'}
        actionLabel="Close"
        onAction={requestClose}
      />
      <PositionDetails position={position} terrain={terrain} />
      <TextField
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Note"
        placeholder="Water, camp spot, game sign…"
        multiline
        style={styles.note}
        {...form.getFieldProps('note')}
      />
      <Row>
        <IconButton
          variant="square"
          icon="trash-can-outline"
          label="Delete"
          color={colors.dangerText}
          onPress={waypoint ? () => setConfirmation('delete') : requestClose}
        />
        <Button
          variant="secondary"
          label="Add to route"
          style={layoutStyles.fill}
          isLoading={isAdding}
          onPress={addToRoute}
        />
        <Button
          label="Save"
          style={layoutStyles.fill}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Row>
      {confirmation === 'delete' && (
        <ConfirmSheet
          title={`Delete “${waypoint.name}”?`}
          message="The waypoint and its note will be removed. This cannot be undone."
          confirmLabel="Delete waypoint"
          isLoading={isDeleting}
          onConfirm={deleteWaypoint}
          onClose={cancelConfirmation}
        />
      )}
      {confirmation === 'discard' && (
        <ConfirmSheet
          title={waypoint ? `Discard changes to “${waypoint.name}”?` : 'Discard this waypoint?'}
          message="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={closeEditor}
          onClose={cancelConfirmation}
        />
      )}
    </MapSheet>
  );
}

/** Params: `{ waypointId }` for a saved waypoint, or `{ position }` for a new one. */
export function WaypointSheet({ waypointId, position, onClose }) {
  const waypoint = useSelector((state) => selectRecord(state, waypointId));
  // Sync or a sign-out can remove the waypoint while its sheet is open.
  const isRemoved = !waypoint && !position;

  useEffect(() => {
    if (isRemoved) onClose();
  }, [isRemoved, onClose]);

  if (isRemoved) return null;
  return (
    <WaypointEditor
      key={waypointId}
      waypoint={waypoint}
      position={waypoint ?? position}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ note: { minHeight: 50, maxHeight: 132 } });
