import { useDispatch } from 'react-redux';
import { callFunction } from '../../core/firebase.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { startSharing } from '../circleSlice.js';
import { CircleNameSheet } from './CircleNameSheet.js';
import { SharingDisclosure } from './SharingDisclosure.js';

export function CreateCircleSheet({ onClose }) {
  const { firebase } = useRuntime();
  const dispatch = useDispatch();

  async function createCircle({ name }) {
    const { circleId } = await callFunction(firebase, 'createCircle', { name });
    dispatch(startSharing(circleId));
    onClose();
  }

  return (
    <CircleNameSheet
      title="Create a circle"
      initialName="Family"
      submitLabel="Create and start sharing"
      onSubmit={createCircle}
      onClose={onClose}
    >
      <SharingDisclosure audience="Everyone who joins with an invite code" />
    </CircleNameSheet>
  );
}
