import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useForm } from '../../ui/useForm.js';
import { WAYPOINT_SCHEMA } from './waypointSchema.js';
import { selectDefaultWaypointName } from './waypointSelectors.js';
import { clearEdits, NEW_WAYPOINT_ID, selectEdits, setEdits } from './waypointSlice.js';

/**
 * useForm for the name and note of `waypoint`, which is null for a new one. Adds `hasEdits`.
 * Edits that were not cleared reappear when the waypoint is opened again.
 */
export function useWaypointForm(waypoint, onSubmit) {
  const dispatch = useDispatch();
  const store = useStore();
  const id = waypoint?.id ?? NEW_WAYPOINT_ID;
  const defaultName = useSelector(selectDefaultWaypointName);
  const [savedValues] = useState({
    name: waypoint?.name ?? defaultName,
    note: waypoint?.note ?? '',
  });
  const initialValues = selectEdits(store.getState(), id) ?? savedValues;
  const form = useForm({ schema: WAYPOINT_SCHEMA, initialValues, onSubmit });
  const { values } = form;
  const hasEdits = values.name !== savedValues.name || values.note !== savedValues.note;

  useEffect(() => {
    dispatch(hasEdits ? setEdits({ id, values }) : clearEdits(id));
  }, [dispatch, hasEdits, id, values]);

  return { ...form, hasEdits };
}
