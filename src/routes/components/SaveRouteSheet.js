import { useSelector } from 'react-redux';
import { truncateText } from '../../core/truncateText.js';
import { closeSheet } from '../../map/mapSlice.js';
import { NameForm } from '../../tracks/components/NameForm.js';
import { MAX_NAME_LENGTH } from '../../tracks/recordSchema.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { useAction } from '../../ui/useAction.js';
import { PLANNER_SHEET_NAME } from '../openPlanner.js';
import { selectDraft } from '../plannerSlice.js';

function suggestName({ name, stops }) {
  const labels = [stops[0]?.label, stops.at(-1)?.label];
  const suggestion = labels[1] && [...new Set(labels)].filter(Boolean).join(' to ');
  return truncateText(name || suggestion || 'New route', MAX_NAME_LENGTH);
}

export function SaveRouteSheet({ onClose }) {
  const { planner, navigator, store } = useRuntime();
  const initialName = useSelector((state) => suggestName(selectDraft(state)));
  const [saveRoute] = useAction(async (name) => {
    const record = await planner.saveRoute(name);
    store.dispatch(closeSheet(PLANNER_SHEET_NAME));
    navigator.openScreen('TrackDetail', { recordId: record.id });
  }, 'The route could not be saved. Free some space and try again.');
  return (
    <ModalSheet title="Name this route" onClose={onClose}>
      <NameForm initialName={initialName} onSubmit={saveRoute} />
    </ModalSheet>
  );
}
